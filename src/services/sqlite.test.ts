import { openDatabaseAsync } from 'expo-sqlite';

import { sqlite } from './sqlite';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({
    runAsync: async () => ({ changes: 3, lastInsertRowId: 7 }),
  })),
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
