import type { Database } from '../../src/database/database';
import { getRow } from '../../src/database/rows';
import { searchApi } from '../../src/store/api/search';
import { exitProcess } from '../fakes/device';
import { UNCACHED, type HeadlessApp } from '../headlessApp';

import { listInconsistencies } from './consistency';
import { attemptWrite, createTemplateDirectory, launchOnCopy, readTables } from './templateJournal';
import { WRITES, type Write } from './writes';

let templateDirectory: string;
const apps: HeadlessApp[] = [];

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
beforeAll(async () => (templateDirectory = await createTemplateDirectory()));
afterEach(() => apps.splice(0).forEach(({ device }) => exitProcess(device)));

async function launchApp(write?: Write) {
  apps.push(await launchOnCopy(templateDirectory, write));
  return apps.at(-1);
}

/** Fails one statement, counted from 1. The returned function removes the fault. */
function failStatement({ device }: HeadlessApp, statementNumber: number) {
  let statementCount = 0;
  device.sqlite.beforeStatement = () => {
    statementCount += 1;
    if (statementCount === statementNumber) throw new Error('disk I/O error');
  };
  return function stopFailing() {
    device.sqlite.beforeStatement = () => undefined;
    return { wasReached: statementCount >= statementNumber };
  };
}

/** SQLite then answers a write that needs more pages as it does on a full disk. */
function limitFreePages(database: Database, freePageCount: number) {
  return database.read(async (sql) => {
    const row = await getRow<{ page_count: number }>(sql, 'PRAGMA page_count');
    await sql.execute(`PRAGMA max_page_count = ${row.page_count + freePageCount}`);
  });
}

async function readTablesAfter(write: Write) {
  const app = await launchApp(write);
  expect(await attemptWrite(app, write)).toBeNull();
  return readTables(app);
}

/**
 * Runs `attempt` with the numbers 1, 2, 3… until it succeeds. Each failure must have
 * `expectedCode`, and leave the tables as they were or as an undisturbed write leaves them.
 */
async function expectAtomicWrite(
  write: Write,
  expectedCode: string,
  attempt: (app: HeadlessApp, attemptNumber: number) => Promise<string | null>,
) {
  const app = await launchApp(write);
  const tablesBefore = await readTables(app);
  const tablesAfter = await readTablesAfter(write);
  expect(tablesAfter).not.toEqual(tablesBefore);

  let errorCode = await attempt(app, 1);
  expect(errorCode).not.toBeNull();
  for (let attemptNumber = 2; errorCode !== null; attemptNumber += 1) {
    expect(errorCode).toBe(expectedCode);
    expect([tablesBefore, tablesAfter]).toContainEqual(await readTables(app));
    errorCode = await attempt(app, attemptNumber);
  }
  expect(await readTables(app)).toEqual(tablesAfter);
  expect(await listInconsistencies(app)).toEqual([]);
}

test.each(WRITES)('$name is atomic whichever statement fails', (write) =>
  expectAtomicWrite(write, 'unexpected', async (app, statementNumber) => {
    const stopFailing = failStatement(app, statementNumber);
    const errorCode = await attemptWrite(app, write);
    if (!stopFailing().wasReached) expect(errorCode).toBeNull();
    return errorCode;
  }),
);

test.each(WRITES.filter((write) => write.growsFile))(
  '$name is atomic wherever the disk becomes full',
  (write) =>
    expectAtomicWrite(write, 'storageFull', async (app, attemptNumber) => {
      await limitFreePages(app.journal.getOpenJournal().database, attemptNumber - 1);
      return attemptWrite(app, write);
    }),
);

describe('a search after a save', () => {
  async function launchWithStaleIndex() {
    const app = await launchApp();
    await attemptWrite(
      app,
      WRITES.find(({ name }) => name === 'adding an entry'),
    );
    return app;
  }

  async function findEntryIds({ dispatch }: HeadlessApp) {
    const { searchJournal } = searchApi.endpoints;
    const request = searchJournal.initiate({ kind: 'entry', query: 'утро' }, UNCACHED);
    return (await dispatch(request).unwrap()).pages[0].results.map(({ id }) => id);
  }

  test('finds the entry or reports an error, whichever statement fails', async () => {
    let wasReached = true;
    for (let statementNumber = 1; wasReached; statementNumber += 1) {
      const app = await launchWithStaleIndex();
      const stopFailing = failStatement(app, statementNumber);
      const outcome = await findEntryIds(app).catch(({ code }) => code);
      ({ wasReached } = stopFailing());

      expect([['new'], 'unexpected']).toContainEqual(outcome);
      expect(await findEntryIds(app)).toEqual(['new']);
    }
  });

  describe('with no disk space for the index', () => {
    let app: HeadlessApp;
    beforeEach(async () => {
      app = await launchWithStaleIndex();
      app.device.sqlite.beforeStatement = (source) => {
        if (source === 'COMMIT') throw new Error('database or disk is full');
      };
    });

    test('reports the full disk instead of stale results', async () => {
      await expect(findEntryIds(app)).rejects.toMatchObject({ code: 'storageFull' });
    });

    test('finds the entry once there is space again', async () => {
      await Promise.allSettled([findEntryIds(app)]);
      app.device.sqlite.beforeStatement = () => undefined;

      expect(await findEntryIds(app)).toEqual(['new']);
    });
  });
});
