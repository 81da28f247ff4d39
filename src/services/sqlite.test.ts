import { openDatabaseAsync } from 'expo-sqlite';

import { sqlite } from './sqlite';

const mockRunAsync = jest.fn(async () => ({ changes: 3, lastInsertRowId: 7 }));

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({ runAsync: mockRunAsync })),
}));

test('each open makes a new connection that does not finalize statements on close', async () => {
  await sqlite.open('/documents/journal/journal.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'journal.db',
    { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
    '/documents/journal',
  );
});

test('run resolves the number of changed rows', async () => {
  const connection = await sqlite.open('/documents/journal/journal.db');

  expect(await connection.run('DELETE FROM tag')).toBe(3);
});

test('a bound string keeps the text after a NUL character', async () => {
  const connection = await sqlite.open('/documents/journal/journal.db');
  await connection.run('SELECT ?, ?', ['before\0after', 1]);

  expect(mockRunAsync).toHaveBeenLastCalledWith('SELECT ?, ?', ['beforeafter', 1]);
});
