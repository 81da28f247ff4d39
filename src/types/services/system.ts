export type Unsubscribe = () => void;

export interface Clock {
  getNowMs(): number;
  /** Unaffected by changes to the wall clock, but stops while the device sleeps. */
  getMonotonicMs(): number;
  /** Calls `listener` at the start of each wall-clock minute while JavaScript timers run. */
  addMinuteListener(listener: () => void): Unsubscribe;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getStatus(): AppStatus;
  addStatusListener(listener: (status: AppStatus) => void): Unsubscribe;
  hideSplashScreen(): void;
  /** Restarts the JavaScript runtime. */
  reload(): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  regionCode: string | null;
  timeZone: string | null;
  uses24HourClock: boolean;
  /** 0 is Sunday, as in `Date.getDay`. */
  firstWeekday: number;
}

export interface LocaleService {
  getDeviceLocale(): DeviceLocale;
}

export interface RandomService {
  /** Cryptographically secure. */
  getBytes(byteCount: number): Promise<Uint8Array>;
  createUuid(): string;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  play(effect: HapticEffect): void;
}
