import { render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { saveLockOn } from '../src/database/privacy';
import { saveProgress } from '../src/database/progress';
import { getStore } from '../src/store/createStore';
import { settingsChanged } from '../src/store/slices/settings';
import type { Progress } from '../src/types/records';
import type { SqlConnection } from '../src/types/services/storage';
import type { Settings } from '../src/types/settings';

import { exitProcess, type FakeDevice } from './fakes/device';
import { buildProgress } from './fixtures/records';
import { createTestDevice, runInJournal } from './testDevice';
import { flushUpdates } from './userActions';

/** redux-persist writes on a timer. */
const PERSIST_DELAY_MS = 50;

export interface RenderAppOptions {
  device?: FakeDevice;
  /** The local time of a new device. */
  time?: string;
  /** Overrides the default of main step 40. `null` is a fresh install. */
  progress?: Partial<Progress> | null;
  settings?: Partial<Settings>;
  lockOn?: boolean;
  seed?: (sql: SqlConnection) => Promise<unknown>;
}

/** Starts a new process of the app on `device`. */
export async function launchApp(device: FakeDevice) {
  const services = { ...device };
  render(<App services={services} />);
  await flushUpdates();
  return { device, store: getStore(services) };
}

/** Ends the process first, so that no unmount handler can still save anything. */
export async function killApp(device: FakeDevice) {
  exitProcess(device);
  screen.unmount();
  await flushUpdates();
  jest.clearAllTimers();
}

export async function relaunchApp(device: FakeDevice, time?: string) {
  await killApp(device);
  if (time) device.clock.setTime(time);
  return launchApp(device);
}

/** Launches the whole app on a fake phone, by default on step 40 at 09:00 on 8 March 2027. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { device = createTestDevice(options.time), progress, settings, lockOn, seed } = options;
  if (progress !== null) {
    await runInJournal(device, async (sql) => {
      await saveProgress(sql, buildProgress(progress));
      await saveLockOn(sql, lockOn ?? false);
      await seed?.(sql);
    });
  }
  const app = await launchApp(device);
  if (settings) {
    await flushUpdates(() => app.store.dispatch(settingsChanged(settings)));
    await flushUpdates(() => jest.advanceTimersByTimeAsync(PERSIST_DELAY_MS));
  }
  return app;
}

beforeEach(() => jest.clearAllTimers());
