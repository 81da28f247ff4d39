import { cpSync } from 'node:fs';

import { saveHighlight } from '../../src/database/highlights';
import { savePracticeSession } from '../../src/database/practiceSessions';
import { saveProgress } from '../../src/database/progress';
import { findOrCreateTag } from '../../src/database/tags';
import { createStoreDependencies } from '../../src/store/dependencies';
import { deleteTemporaryBackups } from '../../src/usecases/backupFile';
import { exitProcess } from '../fakes/device';
import { createFixedKeyDevice, createFixedKeyJournal, TODAY } from '../fixedKeyDevice';
import { buildHighlight, buildProgress, buildSession, seedEntry } from '../fixtures/records';
import { launchHeadlessApp, type HeadlessApp } from '../headlessApp';
import { createTemporaryDirectory } from '../testDevice';

import type { Write } from './writes';

/** Each tag's id is its name. */
const TAG_NAMES = ['calm', 'work'];

/** Resolves the root directory of a phone with an indexed journal. */
export async function createTemplateDirectory() {
  const directory = createTemporaryDirectory();
  const device = createFixedKeyDevice(directory);
  const database = await createFixedKeyJournal(device);
  await database.write(async (sql) => {
    await saveProgress(sql, buildProgress());
    for (const name of TAG_NAMES) await findOrCreateTag(sql, { id: name, name, createdAt: 0 });
    await seedEntry(sql, { id: 'entry' }, TAG_NAMES);
    await seedEntry(sql, { id: 'deleted', deletedAt: Date.parse(TODAY) }, ['calm']);
    await saveHighlight(sql, buildHighlight({ id: 'note', note: 'A note' }));
    await savePracticeSession(sql, buildSession({ id: 'session' }));
  });
  const { journal, searchIndex } = createStoreDependencies(device);
  await journal.open();
  await searchIndex.synchronize();
  exitProcess(device);
  return directory;
}

/** Needs fake timers. */
export async function launchOnCopy(templateDirectory: string, write?: Write) {
  const directory = createTemporaryDirectory();
  cpSync(templateDirectory, directory, { recursive: true });
  const device = createFixedKeyDevice(directory);
  const app = await launchHeadlessApp(device);
  resetIds(app, 'prepared');
  await write?.prepareApp?.(app);
  // Lets the listeners finish their reads.
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

/** Sequential ids make equal writes on two copies give equal rows. */
function resetIds({ device }: HeadlessApp, prefix: string) {
  let idCount = 0;
  device.random.createUuid = () => `${prefix}-${(idCount += 1)}`;
}

/** Resolves the error code, or `null` when the write succeeds. */
export async function attemptWrite(app: HeadlessApp, { request }: Write): Promise<string | null> {
  resetIds(app, 'written');
  // A backup's temporary path has an id in it, which now repeats.
  await deleteTemporaryBackups(app.device.files);
  const [result] = await Promise.allSettled([app.dispatch(request).unwrap()]);
  await jest.advanceTimersByTimeAsync(0);
  return result.status === 'rejected' ? result.reason.code : null;
}

/** Every table but the change log, whose tokens are random. */
export function readTables({ journal }: HeadlessApp) {
  return journal.getOpenJournal().database.read(async (sql) => {
    const tables = await sql.getAll<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name != 'searchChange'",
    );
    return Promise.all(tables.map(({ name }) => sql.getAll(`SELECT * FROM ${name} ORDER BY 1, 2`)));
  });
}
