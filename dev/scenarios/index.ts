import type { PreviewDevice } from '../previewDevice';
import { FILE_CACHE_NAME } from '../standIns/files';
import { callSqliteWorker } from '../standIns/sqlite';

import { seedHistory } from './history';
import { PRIVACY_SCENARIOS } from './privacy';

const SCENARIOS: Record<string, (device: PreviewDevice) => Promise<void>> = {
  'first-launch': async () => undefined,
  'empty-journal': (device) => seedHistory(device, { doneStepCount: 0 }),
  'step-40': (device) => seedHistory(device, { doneStepCount: 39 }),
  'review-step': (device) => seedHistory(device, { doneStepCount: 41 }),
  'one-year-history': (device) => seedHistory(device, { doneStepCount: 338 }),
  'course-complete': (device) => seedHistory(device, { doneStepCount: 449 }),
  'second-cycle': (device) => seedHistory(device, { doneStepCount: 39, isRestarted: true }),
  ...PRIVACY_SCENARIOS,
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

/** Replaces all of the preview's data. `time` sets its clock, as in `2027-09-16T09:12`. */
export async function loadScenario(
  device: PreviewDevice,
  name: string,
  time: string | null,
): Promise<void> {
  const seedScenario = SCENARIOS[name];
  if (!seedScenario) {
    throw new Error(`Unknown scenario "${name}". Expected one of: ${SCENARIO_NAMES.join(', ')}`);
  }
  // First, because it rejects while another tab has the database open.
  await callSqliteWorker('deleteAllFiles');
  await caches.delete(FILE_CACHE_NAME);
  localStorage.clear();
  if (time) device.system.clock.advance(new Date(time).getTime() - Date.now());
  await seedScenario(device);
}
