import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenProtection } from '../types/services/privacy';

const MAX_BLUR_INTENSITY = 1;

function createAppSwitcherBlur(): ScreenProtection {
  let wasEnabled = false;
  return {
    async setEnabled(isEnabled) {
      // Each call to enable adds another pair of native observers.
      if (isEnabled === wasEnabled) return;
      wasEnabled = isEnabled;
      if (isEnabled) await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
      else await disableAppSwitcherProtectionAsync();
    },
  };
}

/**
 * A recreated activity loses FLAG_SECURE, but the library ignores a tag that it already holds.
 * Each call therefore adds a new tag before it releases the previous one.
 */
function createSecureWindowFlag(): ScreenProtection {
  let tagCount = 0;
  return {
    async setEnabled(isEnabled) {
      const previousTag = String(tagCount);
      tagCount += 1;
      try {
        if (isEnabled) await preventScreenCaptureAsync(String(tagCount));
      } finally {
        await allowScreenCaptureAsync(previousTag);
      }
    },
  };
}

export function createScreenProtection(): ScreenProtection {
  return Platform.OS === 'ios' ? createAppSwitcherBlur() : createSecureWindowFlag();
}
