import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test("an effect uses the view's haptic feedback, not the vibrator", () => {
  haptics.play('selection');

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('clock-tick');
  expect(selectionAsync).not.toHaveBeenCalled();
});
