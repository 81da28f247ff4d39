/** Files that earlier versions wrote must keep opening. The fixtures are never regenerated. */
import { cpSync } from 'node:fs';

import { MIGRATIONS } from '../../src/database/migrations';
import { backupApi } from '../../src/store/api/backup';
import { entryQueries } from '../../src/store/api/entries';
import { progressApi } from '../../src/store/api/progress';
import { searchApi } from '../../src/store/api/search';
import { yearQueries } from '../../src/store/api/year';
import { getJournalDirectory } from '../../src/usecases/journalFiles';
import { exitProcess } from '../fakes/device';
import { createPickedFile } from '../fakes/files';
import { createFixedKeyDevice } from '../fixedKeyDevice';
import {
  FIXTURE_PASSPHRASE,
  getBackupFixturePath,
  getJournalFixtureDirectory,
} from '../fixtures/formats/paths';
import { launchHeadlessApp, type EndpointRequest, type HeadlessApp } from '../headlessApp';
import { createTemporaryDirectory, createTestDevice, runInJournal } from '../testDevice';

import { listInconsistencies } from './consistency';

const SCHEMA_VERSIONS = [2];

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

function openJournalFixture(schemaVersion: number) {
  const device = createFixedKeyDevice(createTemporaryDirectory());
  const journalDirectory = getJournalDirectory(device.files);
  cpSync(getJournalFixtureDirectory(schemaVersion), journalDirectory, { recursive: true });
  return launchHeadlessApp(device);
}

async function restoreBackupFixture(schemaVersion: number) {
  const app = await launchHeadlessApp(createTestDevice());
  const request = backupApi.endpoints.restoreBackup.initiate({
    file: createPickedFile(getBackupFixturePath(schemaVersion)),
    passphrase: FIXTURE_PASSPHRASE,
    shouldAdoptProgress: true,
    onProgress: () => undefined,
  });
  await app.dispatch(request).unwrap();
  return app;
}

function readSchema(device: HeadlessApp['device']) {
  return runInJournal(device, (sql) => sql.getAll('SELECT sql FROM sqlite_master ORDER BY name'));
}

test('the current schema version has fixtures', () => {
  expect(SCHEMA_VERSIONS).toContain(MIGRATIONS.length);
});

describe.each(SCHEMA_VERSIONS)('schema version %i', (schemaVersion) => {
  describe.each([
    ['the journal', openJournalFixture],
    ['the restored backup file', restoreBackupFixture],
  ])('%s', (_description, openFixture) => {
    let app: HeadlessApp;
    beforeAll(async () => (app = await openFixture(schemaVersion)));
    afterAll(() => exitProcess(app.device));

    const runQuery = (request: EndpointRequest) => app.dispatch(request).unwrap();

    test('has the entry with its formatting, step and tags', async () => {
      expect(
        await runQuery(entryQueries.endpoints.getEntry.initiate('fixture-entry')),
      ).toMatchObject({
        bodyHtml:
          '<p><strong>Café</strong> &amp; <em>тишина</em><br>मौन سكون</p><ul><li><p>安静 🌄</p></li></ul>',
        stepNumber: 40,
        tagNames: ['Gratitude', 'утро'],
      });
    });

    test('has the deleted entry', async () => {
      expect(await runQuery(entryQueries.endpoints.listDeletedEntries.initiate())).toMatchObject({
        pages: [{ entries: [{ id: 'fixture-deleted' }] }],
      });
    });

    test('has the mark, the practice session and the margin note', async () => {
      expect(
        await runQuery(yearQueries.endpoints.getDayRecords.initiate('2027-03-08')),
      ).toMatchObject({
        marks: [{ series: 'main', number: 40 }],
        sessions: [{ actualSec: 300, completed: true }],
        notes: [{ quotedText: 'A woman gets on a bus', note: 'A margin note' }],
      });
    });

    test('has the progress with its undo state', async () => {
      expect(await runQuery(progressApi.endpoints.getProgress.initiate())).toMatchObject({
        currentNumber: 41,
        previousState: { currentNumber: 40 },
      });
    });

    test('is searchable', async () => {
      const request = searchApi.endpoints.searchJournal.initiate({
        kind: 'entry',
        query: 'cafe 静',
      });

      expect(await runQuery(request)).toMatchObject({
        pages: [{ results: [{ id: 'fixture-entry' }] }],
      });
    });

    test('passes the integrity checks', async () => {
      expect(await listInconsistencies(app)).toEqual([]);
    });
  });

  test('the migrated journal has the schema of a new one', async () => {
    const { device } = await openJournalFixture(schemaVersion);
    exitProcess(device);

    expect(await readSchema(device)).toEqual(await readSchema(createTestDevice()));
  });

  test('the backup file restores the preferences', async () => {
    expect((await restoreBackupFixture(schemaVersion)).getState()).toMatchObject({
      settings: { targetMinutes: 25 },
      reminders: { morningTime: '06:15' },
      timer: { preferences: { sound: 'rain' } },
    });
  });
});
