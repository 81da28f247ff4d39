import fs from 'node:fs';
import { join } from 'node:path';

import type { FakeDevice } from '../../fakes/device';
import { buildDayOneJson } from '../../fixtures/dayOne';
import { renderApp } from '../../renderApp';
import { createTemporaryDirectory } from '../../testDevice';
import { advanceTime, press } from '../../userActions';

export async function openImport(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await press('Settings');
  await press('Import from Day One');
  return app;
}

/** Like a file picked on Android, it has no extension. */
export function setFileToPick(device: FakeDevice, content: string | Buffer) {
  const path = join(createTemporaryDirectory(), '1042');
  fs.writeFileSync(path, content);
  device.files.pathToPick = path;
  return path;
}

export async function chooseFile(device: FakeDevice, content: string | Buffer) {
  setFileToPick(device, content);
  await press(/^Choose (a|another) file$/);
  // A long read yields through timers.
  await advanceTime(device, 100);
}

export async function importEntries(device: FakeDevice, entries: unknown[]) {
  await chooseFile(device, buildDayOneJson(entries));
  await press(/^Add \d+ entr/);
}
