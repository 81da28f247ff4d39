import type { Services } from '../src/types/services';
import { createFakeWidgets } from '../test/fakes/widgets';

import { createPreviewAudio } from './standIns/audio';
import { createPreviewEditor } from './standIns/editor';
import { files } from './standIns/files';
import { simulateFontScale } from './standIns/fontScale';
import { createPreviewLocale, type PreviewLocale } from './standIns/locale';
import { createPreviewPrinting } from './standIns/printing';
import { createPreviewPrivacyServices } from './standIns/privacy';
import { createPreviewReminderScheduler } from './standIns/reminderScheduler';
import { rejectAfterShutdown } from './standIns/shutdown';
import { sqlite } from './standIns/sqlite';
import { createBrowserStorage } from './standIns/storage';
import { createPreviewSystem, type PreviewSystem } from './standIns/system';
import { DateTimePicker, RootView, Switch } from './standIns/views';

/** The app's services, with the extra controls of their stand-ins. */
export interface PreviewDevice extends Services {
  system: PreviewSystem;
  simulateFontScale(fontScale: number): void;
  audio: ReturnType<typeof createPreviewAudio>;
  locale: PreviewLocale;
  printing: ReturnType<typeof createPreviewPrinting>;
  reminderScheduler: ReturnType<typeof createPreviewReminderScheduler>;
  widgets: ReturnType<typeof createFakeWidgets>;
}

declare global {
  interface Window {
    /** Set by the phone page, for the control panel and the end-to-end tests. */
    previewDevice: PreviewDevice;
    /** Shuts the simulated phone down and starts a new one, without a page load. */
    startPhone(scenarioName: string | null, time: string | null): Promise<void>;
  }
}

export function createPreviewDevice(shutdownSignal: AbortSignal): PreviewDevice {
  const system = createPreviewSystem(shutdownSignal);
  return {
    system,
    simulateFontScale: (fontScale) => simulateFontScale(fontScale, shutdownSignal),
    ...createPreviewPrivacyServices(system),
    audio: createPreviewAudio(shutdownSignal),
    clock: system.clock,
    editor: createPreviewEditor(),
    files: rejectAfterShutdown(files, shutdownSignal),
    haptics: { play: () => undefined },
    keyStorage: createBrowserStorage('keychain', shutdownSignal),
    lifecycle: system.lifecycle,
    locale: createPreviewLocale(system),
    printing: createPreviewPrinting(),
    random: {
      getBytes: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      createUuid: () => crypto.randomUUID(),
    },
    reminderScheduler: createPreviewReminderScheduler(system),
    settingsStorage: createBrowserStorage('settings', shutdownSignal),
    sqlite: rejectAfterShutdown(sqlite, shutdownSignal),
    views: { RootView, Switch, DateTimePicker },
    widgets: createFakeWidgets(system),
  };
}
