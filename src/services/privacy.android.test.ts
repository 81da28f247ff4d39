import { createKeyBackup } from './keyBackup';
import { createScreenProtection } from './screenProtection';

const mockBlockStore = { setItem: jest.fn() };
const mockWindow = { isSecure: false, activeTags: new Set<string>() };

jest.mock('expo', () => ({ requireNativeModule: () => mockBlockStore }));
jest.mock('expo-screen-capture', () => ({
  async preventScreenCaptureAsync(tag: string) {
    if (!mockWindow.activeTags.has(tag)) mockWindow.isSecure = true;
    mockWindow.activeTags.add(tag);
  },
  async allowScreenCaptureAsync(tag: string) {
    mockWindow.activeTags.delete(tag);
    if (mockWindow.activeTags.size === 0) mockWindow.isSecure = false;
  },
}));

beforeEach(() => mockWindow.activeTags.clear());

test('FLAG_SECURE is set again on the window of a recreated activity', async () => {
  const screenProtection = createScreenProtection();
  await screenProtection.setEnabled(true);
  mockWindow.isSecure = false;
  await screenProtection.setEnabled(true);

  expect(mockWindow.isSecure).toBe(true);
});

test('one call clears FLAG_SECURE however often it was set', async () => {
  const screenProtection = createScreenProtection();
  await Promise.all([true, true, false].map(screenProtection.setEnabled));

  expect(mockWindow.isSecure).toBe(false);
});

test('storing a key resolves when the cloud backup includes it', async () => {
  mockBlockStore.setItem.mockResolvedValueOnce(true);
  await createKeyBackup().setItem('name', 'key');

  expect(mockBlockStore.setItem).toHaveBeenCalledWith('name', 'key');
});

test('storing a key rejects when the cloud backup leaves it out', async () => {
  mockBlockStore.setItem.mockResolvedValueOnce(false);

  await expect(createKeyBackup().setItem('name', 'key')).rejects.toThrow('has no cloud backup');
});
