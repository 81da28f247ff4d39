import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect, Haptics } from '../types/services/system';

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/**
 * These follow the "Touch feedback" setting, whereas the iOS functions drive Android's vibrator
 * directly. `Confirm` and `Reject` would reject before Android 11.
 */
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  impact: AndroidHaptics.Context_Click,
  success: AndroidHaptics.Virtual_Key,
  warning: AndroidHaptics.Long_Press,
};

export const haptics: Haptics = {
  play(effect) {
    if (Platform.OS === 'android') void performAndroidHapticsAsync(ANDROID_EFFECTS[effect]);
    else void IOS_EFFECTS[effect]();
  },
};
