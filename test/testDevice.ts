import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SqlConnection } from '../src/types/services/storage';
import { createJournalStorage } from '../src/usecases/journalStorage';

import { createFakeDevice, exitProcess, type FakeDevice } from './fakes/device';

/** A Monday. */
const DEFAULT_TIME = '2027-03-08T09:00';

const cleanupTasks: (() => void)[] = [];

afterAll(() => cleanupTasks.reverse().forEach((task) => task()));

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'daycairn-'));
  cleanupTasks.push(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** A new phone, which is removed after the test file. */
export function createTestDevice(time = DEFAULT_TIME) {
  const device = createFakeDevice(createTemporaryDirectory(), time);
  cleanupTasks.push(() => exitProcess(device));
  return device;
}

export function moveToTimeZone(device: FakeDevice, timeZone: string) {
  setTimeZone(timeZone);
  device.locale.deviceLocale.timeZone = timeZone;
}

/** Makes the file picker return `content`. Like a file picked on Android, it has no extension. */
export function setFileToPick(device: FakeDevice, content: string | Buffer) {
  const path = join(createTemporaryDirectory(), '1042');
  writeFileSync(path, content);
  device.files.pathToPick = path;
  return path;
}

export async function openTestDatabase(device = createTestDevice()) {
  return (await createJournalStorage(device).open()).database;
}

/** Runs `task` on the device's journal through a second connection, to seed or inspect it. */
export async function runInJournal<Result>(
  device: FakeDevice,
  task: (sql: SqlConnection) => Promise<Result>,
) {
  const database = await openTestDatabase(device);
  try {
    return await database.write(task);
  } finally {
    await database.close();
  }
}

export function readTable(device: FakeDevice, table: string) {
  return runInJournal(device, (sql) => sql.getAll(`SELECT * FROM ${table}`));
}
