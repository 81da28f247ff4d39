// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { APP_NAME, APP_VERSION } from './src/constants/app';
import { UI_LANGUAGES, type UiLanguage } from './src/constants/languages';
import { getTranslator } from './src/i18n';

const APPLICATION_ID = 'app.daycairn';

/** Added by the template or by a library, and never used. INTERNET is left to `withoutNetwork`. */
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.gms.permission.AD_ID',
];

/** Apple's required-reason APIs. Each reason keeps the data on the device. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
};

const WIDGET_DESCRIPTIONS = Object.fromEntries(
  UI_LANGUAGES.map((language) => [
    language,
    getTranslator(language)('reminders.morning.description'),
  ]),
);

/** expo-audio links recording code, so Apple requires a microphone text that no prompt shows. */
function getPurposeStrings(language: UiLanguage): Record<string, string> {
  const t = getTranslator(language);
  return {
    NSFaceIDUsageDescription: t('native.faceIdPurpose'),
    NSMicrophoneUsageDescription: t('native.microphonePurpose'),
  };
}

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'daycairn',
  scheme: 'daycairn',
  version: APP_VERSION,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: Object.fromEntries(
    UI_LANGUAGES.map((language) => [language, { ios: getPurposeStrings(language) }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { ...getPurposeStrings('en'), RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: true,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
  },
  plugins: [
    // Mods run in reverse order, so the first plugin removes what the others add.
    './plugins/withoutNetwork',
    './plugins/withBackupRules',
    ['expo-audio', { recordAudioAndroid: false, enableBackgroundPlayback: true }],
    'expo-local-authentication',
    // The app sets its own layout direction, which follows its language and not the phone's.
    ['expo-localization', { supportedLocales: UI_LANGUAGES, supportsRTL: false }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 160,
        backgroundColor: '#F5F5F5',
        dark: { backgroundColor: '#121212' },
      },
    ],
    './plugins/withNotifications',
    ['./plugins/withWidgets', { descriptionsByLanguage: WIDGET_DESCRIPTIONS }],
  ],
};

export default config;
