import { screen } from '@testing-library/react-native';

import type { FakeDevice } from './fakes/device';
import { PASSPHRASE, SENTINEL } from './fixtures/privateJournal';
import { openSettingsRow } from './settingsActions';
import { setFileToPick } from './testDevice';
import { press, typeText } from './userActions';

/** Searches the text and the string props of every native view, including hidden screens. */
export function isSentinelRendered() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string')
    .flatMap((node) => [...node.children, ...Object.values(node.props)])
    .some((value) => typeof value === 'string' && value.includes(SENTINEL));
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
  setFileToPick(device, content);
  await press(/^(Restore from a backup file|Choose the file)/);
}

export async function submitPassphrase(passphrase = PASSPHRASE) {
  await typeText('Passphrase', passphrase);
  await press('Restore');
}
