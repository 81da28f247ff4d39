import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { build } from 'esbuild';

import { createRandom } from '../../scripts/sounds/dsp/random';
import { getTaggedEntry } from '../../src/database/entries';
import { createStoreDependencies } from '../../src/store/dependencies';
import type { TaggedEntry } from '../../src/types/journal';
import type { SqlConnection } from '../../src/types/services/storage';
import { exitProcess } from '../fakes/device';
import { createFixedKeyDevice, createFixedKeyJournal } from '../fixedKeyDevice';

import { listInconsistencies } from './consistency';
import { listSurvivingDrafts } from './numberedDrafts';

const MAX_KILL_DELAY_MS = 40;

interface KillOptions {
  parentDirectory: string;
  seed: number;
  roundCount: number;
}

interface KillRound {
  wasJournalInTransaction: boolean;
  violations: string[];
}

/** A bundle starts several times faster than the TypeScript sources. Resolves its path. */
async function bundleWriter(outputDirectory: string): Promise<string> {
  const outfile = join(outputDirectory, 'killedWriter.js');
  const sqlcipherPath = require.resolve('@signalapp/sqlcipher');
  await build({
    entryPoints: [join(__dirname, 'killedWriter.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    // The native module has to load from its own directory.
    alias: { '@signalapp/sqlcipher': sqlcipherPath },
    external: [sqlcipherPath],
  });
  return outfile;
}

/** Kills the writer `delayMs` after its first save, and resolves the last acknowledged number. */
async function killWriter(
  writerPath: string,
  deviceDirectory: string,
  firstSaveNumber: number,
  delayMs: number,
): Promise<number> {
  const nodeArguments = [writerPath, deviceDirectory, `${firstSaveNumber}`];
  const writer = spawn(process.execPath, nodeArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  let output = '';
  writer.stdout.on('data', (chunk) => (output += chunk));
  writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), delayMs));
  const [exitCode, signal] = await once(writer, 'close');
  if (signal !== 'SIGKILL') throw new Error(`The writer exited with ${signal ?? exitCode}`);
  return Number(output.trimEnd().split('\n').at(-1));
}

async function listStoredEntries(sql: SqlConnection): Promise<TaggedEntry[]> {
  const rows = await sql.getAll<{ id: string }>('SELECT id FROM journalEntry');
  return Promise.all(rows.map(({ id }) => getTaggedEntry(sql, id)));
}

function serializeContent(entries: Pick<TaggedEntry, 'id' | 'bodyHtml' | 'tagNames'>[]): string[] {
  return entries.map(({ id, bodyHtml, tagNames }) => `${id} ${tagNames.join()} ${bodyHtml}`).sort();
}

async function inspectDevice(
  deviceDirectory: string,
  acknowledgedNumber: number,
): Promise<KillRound> {
  const device = createFixedKeyDevice(deviceDirectory);
  const { documentDirectory } = device.files;
  const wasJournalInTransaction = existsSync(`${documentDirectory}/journal/journal.db-journal`);
  const storage = createStoreDependencies(device);
  try {
    const { database } = await storage.journal.open();
    const content = serializeContent(await database.read(listStoredEntries));
    // The kill can fall between a commit and its acknowledgement.
    const hasExpectedContent = [acknowledgedNumber, acknowledgedNumber + 1].some((saveNumber) =>
      isDeepStrictEqual(content, serializeContent(listSurvivingDrafts(saveNumber))),
    );
    const violations = await listInconsistencies(storage);
    if (!hasExpectedContent) violations.push(`Unexpected entries after save ${acknowledgedNumber}`);
    return { wasJournalInTransaction, violations };
  } finally {
    exitProcess(device);
  }
}

/** Each round kills a writer, moves the app's directory as an iOS update does, and checks it. */
export async function runKillRounds(options: KillOptions): Promise<KillRound[]> {
  const { parentDirectory, seed, roundCount } = options;
  const random = createRandom(seed);
  const writerPath = await bundleWriter(parentDirectory);
  const getDirectory = (roundIndex: number) => join(parentDirectory, `device-${roundIndex}`);
  await (await createFixedKeyJournal(createFixedKeyDevice(getDirectory(0)))).close();

  const rounds: KillRound[] = [];
  let acknowledgedNumber = 0;
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    const delayMs = random.nextInteger([0, MAX_KILL_DELAY_MS]);
    acknowledgedNumber = await killWriter(
      writerPath,
      getDirectory(roundIndex),
      acknowledgedNumber + 1,
      delayMs,
    );
    renameSync(getDirectory(roundIndex), getDirectory(roundIndex + 1));
    rounds.push(await inspectDevice(getDirectory(roundIndex + 1), acknowledgedNumber));
  }
  return rounds;
}
