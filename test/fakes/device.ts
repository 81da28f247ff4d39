import { createElement } from 'react';

import type { Services } from '../../src/types/services';
import type { NativeViews } from '../../src/types/services/views';

import { createFakeAudio } from './audio';
import { createFakeEditor } from './editor';
import { createFakePrinting } from './printing';
import { createFakePrivacyServices } from './privacy';
import { createFakeReminderScheduler } from './reminderScheduler';
import { createFakeSystem } from './system';
import { createFakeWidgets } from './widgets';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Host elements by name, so that the fakes load without React Native. */
const views: NativeViews = {
  RootView: (props) => createElement('RootView', { testID: 'root-view', ...props }),
  Switch: (props) => createElement('Switch', props),
  DateTimePicker: (props) =>
    createElement('DateTimePicker', { testID: 'date-time-picker', ...props }),
};

/** A phone whose files are under `rootDirectory`. It outlives the app's processes. */
export function createFakeDevice(rootDirectory: string, time: string) {
  const system = createFakeSystem(rootDirectory, time);
  return {
    ...system,
    ...createFakePrivacyServices(system),
    audio: createFakeAudio(system),
    editor: createFakeEditor(),
    printing: createFakePrinting(system),
    reminderScheduler: createFakeReminderScheduler(system.clock),
    views,
    widgets: createFakeWidgets(system),
  } satisfies Services;
}

/** Drops what a killed process loses: its listeners, connections and players. */
export function exitProcess(device: FakeDevice) {
  for (const service of Object.values(device)) {
    if ('handleProcessExit' in service) service.handleProcessExit();
  }
}
