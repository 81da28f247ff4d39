import type { AudioService } from './audio';
import type { EditorService } from './editor';
import type { PrintService } from './printing';
import type { PrivacyServices } from './privacy';
import type { ReminderScheduler } from './reminderScheduler';
import type { FileService, KeyValueStorage, SqliteService } from './storage';
import type { AppLifecycle, Clock, Haptics, LocaleService, RandomService } from './system';
import type { NativeViews } from './views';
import type { WidgetService } from './widgets';

/** Everything that touches the device. Each entry point hands its own implementation to `App`. */
export interface Services extends PrivacyServices {
  audio: AudioService;
  clock: Clock;
  editor: EditorService;
  files: FileService;
  haptics: Haptics;
  /** The keychain or keystore, which holds the database key. */
  keyStorage: KeyValueStorage;
  lifecycle: AppLifecycle;
  locale: LocaleService;
  printing: PrintService;
  random: RandomService;
  reminderScheduler: ReminderScheduler;
  /** Unencrypted, so it never holds the user's writing. */
  settingsStorage: KeyValueStorage;
  sqlite: SqliteService;
  views: NativeViews;
  widgets: WidgetService;
}
