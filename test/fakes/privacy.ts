import type { FakeSystem } from './system';
import type { EnrolledLevel } from '../../src/types/services/privacy';

export function createFakePrivacyServices(_system: FakeSystem) {
  const authenticator = {
    enrolledLevel: 'biometric' as EnrolledLevel,
    /** Whether the next prompts succeed. */
    isAccepting: true,
    promptCount: 0,
    getEnrolledLevel: async (): Promise<EnrolledLevel> => authenticator.enrolledLevel,
    async authenticate(): Promise<boolean> {
      authenticator.promptCount += 1;
      return authenticator.isAccepting;
    },
  };
  return { authenticator };
}
