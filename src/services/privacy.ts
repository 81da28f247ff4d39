import { setStringAsync } from 'expo-clipboard';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator, PrivacyServices } from '../types/services/privacy';

import { createKeyBackup } from './keyBackup';
import { createScreenProtection } from './screenProtection';

const authenticator: Authenticator = {
  async getEnrolledLevel() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    return level === SecurityLevel.SECRET ? 'passcode' : 'biometric';
  },
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};

async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('setStringAsync resolved false');
}

export function createPrivacyServices(): PrivacyServices {
  return {
    authenticator,
    clipboard: { copyText },
    keyBackup: createKeyBackup(),
    screenProtection: createScreenProtection(),
  };
}
