import { DEFAULT_SETTINGS } from '../store/slices/settings';

import { parseBackupPreferences } from './backupPreferences';

test('an invalid setting falls back without discarding the valid ones', () => {
  const settings = { targetMinutes: 9000, uiLanguage: 'xx', themeMode: 'dark' };

  expect(parseBackupPreferences({ settings }, DEFAULT_SETTINGS).settings).toEqual({
    ...DEFAULT_SETTINGS,
    themeMode: 'dark',
  });
});
