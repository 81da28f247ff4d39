/** The strongest way in which the device can authenticate its owner. */
export type EnrolledLevel = 'none' | 'passcode' | 'biometric';

export interface Authenticator {
  getEnrolledLevel(): Promise<EnrolledLevel>;
  /** Prompts for biometrics with the passcode as fallback, and resolves whether it succeeded. */
  authenticate(promptMessage: string): Promise<boolean>;
}

export interface PrivacyServices {
  authenticator: Authenticator;
}
