import type { FakeDevice } from '../../fakes/device';
import { buildDayOneJson } from '../../fixtures/dayOne';
import { renderApp, type RenderAppOptions } from '../../renderApp';
import { openSettingsRow } from '../../settingsActions';
import { setFileToPick } from '../../testDevice';
import { advanceTime, press } from '../../userActions';

export async function openImport(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openSettingsRow('Import from Day One');
  return app;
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
