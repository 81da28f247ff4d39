import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { PrivacyServices } from '../types/services/privacy';

export function createPrivacyServices(): PrivacyServices {
  return {
    authenticator: {
      async getEnrolledLevel() {
        const level = await getEnrolledLevelAsync();
        if (level === SecurityLevel.NONE) return 'none';
        return level === SecurityLevel.SECRET ? 'passcode' : 'biometric';
      },
      authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
    },
  };
}
