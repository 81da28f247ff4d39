import { screen } from '@testing-library/react-native';

import type { FakeDevice } from './fakes/device';
import { PASSPHRASE, prepareFileToPick, SENTINEL } from './fixtures/privateJournal';
import { openJournalTab } from './journalActions';
import { advanceTime, press, typeText } from './userActions';

/** Searches the text and the string props of every native view, including hidden screens. */
export function isSentinelRendered() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string')
    .flatMap((node) => [...node.children, ...Object.values(node.props)])
    .some((value) => typeof value === 'string' && value.includes(SENTINEL));
}

export async function openSettingsRow(title: string | RegExp) {
  await press('Settings');
  await press(title);
}

/** Leads from a tab to the Backup screen, and resolves the content of the shared file. */
export async function saveBackupFile(
  device: FakeDevice,
  passphrase = PASSPHRASE,
  confirmation = passphrase,
) {
  await openSettingsRow(/^Backup file/);
  await typeText('Passphrase', passphrase);
  await typeText('Repeat passphrase', confirmation);
  await press('Save a backup file');
  return device.files.sharedFiles.at(-1)?.content;
}

export async function pickBackupFile(device: FakeDevice, content: Buffer | string) {
  prepareFileToPick(device, content);
  await press(/^(Restore from a backup file|Choose the file)/);
}

export async function submitPassphrase(passphrase = PASSPHRASE) {
  await typeText('Passphrase', passphrase);
  await press('Restore');
}

/** Leads from a tab to the results for `query`. */
export async function searchJournal(device: FakeDevice, query: string) {
  await openJournalTab();
  await press('Search everything you’ve written');
  await typeText('Search everything you’ve written', query);
  await advanceTime(device, 500);
}
