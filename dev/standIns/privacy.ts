import type { PrivacyServices } from '../../src/types/services/privacy';

import { createBrowserStorage } from './storage';
import type { PreviewSystem } from './system';

export function createPreviewPrivacyServices(system: PreviewSystem): PrivacyServices {
  return {
    authenticator: { getEnrolledLevel: async () => 'biometric', authenticate: system.showPrompt },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    keyBackup: {
      ...createBrowserStorage('key-backup', system.shutdownSignal),
      fileQuotaByteCount: null,
    },
    screenProtection: { setEnabled: async () => undefined },
  };
}
