import { createPreviewAudio } from './standIns/audio';
import { createPreviewEditor } from './standIns/editor';
import { files } from './standIns/files';
import { createPreviewLocale, type PreviewLocale } from './standIns/locale';
import { createPreviewPrinting } from './standIns/printing';
import { createPreviewPrivacyServices } from './standIns/privacy';
import { createPreviewReminderScheduler } from './standIns/reminderScheduler';
import { sqlite } from './standIns/sqlite';
import { createBrowserStorage, createPreviewSystem, type PreviewSystem } from './standIns/system';
import { DateTimePicker, RootView, Switch } from './standIns/views';
import { createPreviewWidgets } from './standIns/widgets';
import type { Services } from '../src/types/services';

/** The app's services, with the extra controls of their stand-ins. */
export interface PreviewDevice extends Services {
  system: PreviewSystem;
  audio: ReturnType<typeof createPreviewAudio>;
  locale: PreviewLocale;
  printing: ReturnType<typeof createPreviewPrinting>;
  reminderScheduler: ReturnType<typeof createPreviewReminderScheduler>;
  widgets: ReturnType<typeof createPreviewWidgets>;
}

declare global {
  interface Window {
    /** Set by the phone page, for the control panel and the end-to-end tests. */
    previewDevice: PreviewDevice;
  }
}

export function createPreviewDevice(): PreviewDevice {
  const system = createPreviewSystem();
  return {
    system,
    ...createPreviewPrivacyServices(system),
    audio: createPreviewAudio(),
    clock: system.clock,
    editor: createPreviewEditor(),
    files,
    haptics: { play: () => undefined },
    keyStorage: createBrowserStorage('keychain'),
    lifecycle: system.lifecycle,
    locale: createPreviewLocale(system),
    printing: createPreviewPrinting(),
    random: {
      getBytes: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
      createUuid: () => crypto.randomUUID(),
    },
    reminderScheduler: createPreviewReminderScheduler(system),
    settingsStorage: createBrowserStorage('settings'),
    sqlite,
    views: { RootView, Switch, DateTimePicker },
    widgets: createPreviewWidgets(system),
  };
}
