import type { KeyValueStorage } from './storage';

/** The strongest way in which the device can authenticate its owner. */
export type EnrolledLevel = 'none' | 'passcode' | 'biometric';

export interface Authenticator {
  getEnrolledLevel(): Promise<EnrolledLevel>;
  /** Prompts for biometrics with the passcode as fallback, and resolves whether it succeeded. */
  authenticate(promptMessage: string): Promise<boolean>;
}

/**
 * Storage that the phone's own backup carries to a new phone. `setItem` rejects when it is known
 * that the value will not reach that backup.
 */
export interface KeyBackup extends KeyValueStorage {
  /** The size above which the phone stops backing up the app's files, or `null` without a limit. */
  fileQuotaByteCount: number | null;
}

export interface ScreenProtection {
  /** Hides the app's window from the app switcher. On Android it also blocks screenshots. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface PrivacyServices {
  authenticator: Authenticator;
  clipboard: { copyText(text: string): Promise<void> };
  keyBackup: KeyBackup;
  screenProtection: ScreenProtection;
}
