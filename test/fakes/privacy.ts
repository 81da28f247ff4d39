import type { EnrolledLevel } from '../../src/types/services/privacy';
import type { AppStatus } from '../../src/types/services/system';

import { createFakeKeyValueStorage } from './keyValueStorage';
import type { FakeSystem } from './system';

export function createFakePrivacyServices({ lifecycle }: FakeSystem) {
  const authenticator = {
    enrolledLevel: 'biometric' as EnrolledLevel,
    /** Whether the next prompts succeed. */
    isAccepting: true,
    promptCount: 0,
    /** Face ID makes the app `inactive`; Android's passcode screen sends it to the `background`. */
    statusDuringPrompt: 'inactive' as AppStatus,
    /** Resolves when the user answers the prompt. */
    waitForAnswer: async (): Promise<void> => undefined,
    getEnrolledLevel: async (): Promise<EnrolledLevel> => authenticator.enrolledLevel,
    async authenticate(): Promise<boolean> {
      if (authenticator.enrolledLevel === 'none') return false;
      authenticator.promptCount += 1;
      lifecycle.setStatus(authenticator.statusDuringPrompt);
      await authenticator.waitForAnswer();
      lifecycle.setStatus('active');
      return authenticator.isAccepting;
    },
  };
  const clipboard = {
    text: '',
    async copyText(text: string) {
      clipboard.text = text;
    },
  };
  const screenProtection = {
    isEnabled: false,
    async setEnabled(isEnabled: boolean) {
      screenProtection.isEnabled = isEnabled;
    },
  };
  const keyBackup = Object.assign(createFakeKeyValueStorage(), {
    fileQuotaByteCount: null as number | null,
  });
  return { authenticator, clipboard, keyBackup, screenProtection };
}
