import { setStringAsync } from 'expo-clipboard';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync } from 'expo-screen-capture';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { createPrivacyServices } from './privacy';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({ enableAppSwitcherProtectionAsync: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock' },
  getGenericPassword: jest.fn(async () => false),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const { authenticator, clipboard, keyBackup, screenProtection } = createPrivacyServices();

beforeEach(() => jest.clearAllMocks());

test.each([
  [0, 'none'],
  [1, 'passcode'],
  [2, 'biometric'],
  [3, 'biometric'],
])('security level %d is %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValueOnce(level);

  await expect(authenticator.getEnrolledLevel()).resolves.toBe(expected);
});

test('the prompt keeps the passcode fallback', async () => {
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: true });

  await expect(authenticator.authenticate('Unlock')).resolves.toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
});

test.each(['user_cancel', 'system_cancel', 'lockout'])(
  '%s does not authenticate',
  async (error) => {
    jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: false, error });

    await expect(authenticator.authenticate('Unlock')).resolves.toBe(false);
  },
);

test('a failed copy rejects', async () => {
  jest.mocked(setStringAsync).mockResolvedValueOnce(false);

  await expect(clipboard.copyText('code')).rejects.toThrow('setStringAsync resolved false');
});

test('the app switcher blur is enabled once, at full intensity', async () => {
  await screenProtection.setEnabled(true);
  await screenProtection.setEnabled(true);

  expect(jest.mocked(enableAppSwitcherProtectionAsync).mock.calls).toEqual([[1]]);
});

test('a missing synchronized item is null', async () => {
  await expect(keyBackup.getItem('name')).resolves.toBeNull();
  expect(getGenericPassword).toHaveBeenCalledWith({ service: 'name', cloudSync: true });
});

test('a key is stored as a synchronized item', async () => {
  await keyBackup.setItem('name', 'key');

  expect(setGenericPassword).toHaveBeenCalledWith('name', 'key', {
    service: 'name',
    cloudSync: true,
    accessible: 'AccessibleAfterFirstUnlock',
  });
});

test('an unchanged key is not written again', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce({ password: 'key' });
  await keyBackup.setItem('name', 'key');

  expect(setGenericPassword).not.toHaveBeenCalled();
});

test('removing a key removes the synchronized item', async () => {
  await keyBackup.removeItem('name');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'name', cloudSync: true });
});
