import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { keyStorage } from './keyStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('a key is readable after the first unlock, and is not tied to biometric enrolment', async () => {
  await keyStorage.setItem('name', 'key');

  expect(setItemAsync).toHaveBeenCalledWith('name', 'key', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('a keychain error is not turned into a missing item', async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(keyStorage.getItem('name')).rejects.toThrow('User interaction is not allowed');
});
