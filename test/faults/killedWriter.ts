/**
 * A process that saves entries until it is killed, and prints the number of each completed save.
 * It calls the use cases without the store, which would slow the start of every round.
 */
import { writeSync } from 'node:fs';

import { createJournalStorage } from '../../src/usecases/journalStorage';
import { saveEntryDraft } from '../../src/usecases/saveEntryDraft';
import { createSearchIndex } from '../../src/usecases/searchIndex';
import { createFixedKeyDevice } from '../fixedKeyDevice';

import { createNumberedDraft } from './numberedDrafts';

const SAVES_PER_INDEX_UPDATE = 2;
const SAVES_PER_INDEX_REBUILD = 25;

async function saveUntilKilled(deviceDirectory: string, firstSaveNumber: number): Promise<never> {
  const device = createFixedKeyDevice(deviceDirectory);
  const journal = createJournalStorage(device);
  const searchIndex = createSearchIndex(device, journal);
  const { database } = await journal.open();
  for (let saveNumber = firstSaveNumber; ; saveNumber += 1) {
    await database.write((sql) => saveEntryDraft(sql, createNumberedDraft(saveNumber), device));
    // Also ends an orphaned process, by throwing EPIPE.
    writeSync(process.stdout.fd, `${saveNumber}\n`);
    if (saveNumber % SAVES_PER_INDEX_REBUILD === 0) await searchIndex.deleteIndex();
    if (saveNumber % SAVES_PER_INDEX_UPDATE === 0) await searchIndex.synchronize();
  }
}

const [deviceDirectory, firstSaveNumber] = process.argv.slice(2);
if (!deviceDirectory || !firstSaveNumber) {
  throw new Error('Expected the arguments deviceDirectory and firstSaveNumber');
}
void saveUntilKilled(deviceDirectory, Number(firstSaveNumber));
