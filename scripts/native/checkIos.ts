import assert from 'node:assert/strict';
import { join } from 'node:path';

import { APP_NAME } from '../../src/constants/app';
import { UI_LANGUAGES } from '../../src/constants/languages';

import { listFilePaths, readTextFile } from './project';

/** Expo writes the values unescaped, so a straight quote in a translation breaks the file. */
const PURPOSE_STRINGS_PATTERN =
  /^NSFaceIDUsageDescription = "[^"]+";\nNSMicrophoneUsageDescription = "[^"]+";$/;

function checkInfoPlist(infoPlist: string): void {
  assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  assert.match(infoPlist, /<key>ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
  assert.match(infoPlist, /<key>NSFaceIDUsageDescription<\/key>\s*<string>Daycairn /);
  assert.match(
    infoPlist,
    /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/,
  );
  // It would show the journal's directory in the Files app.
  assert.doesNotMatch(infoPlist, /<key>UIFileSharingEnabled<\/key>\s*<true\/>/);
}

function checkEntitlements(iosDirectory: string): void {
  const paths = listFilePaths(iosDirectory).filter((path) => path.endsWith('.entitlements'));
  assert.notEqual(paths.length, 0, `No entitlements file is under ${iosDirectory}`);
  for (const path of paths) assert.doesNotMatch(readTextFile(path), /aps-environment/);
}

function checkPrivacyManifest(manifest: string): void {
  assert.match(manifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.match(manifest, /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
}

export function checkIos(projectDirectory: string): void {
  const iosDirectory = join(projectDirectory, 'ios');
  const appDirectory = join(iosDirectory, APP_NAME);
  checkInfoPlist(readTextFile(appDirectory, 'Info.plist'));
  checkEntitlements(iosDirectory);
  checkPrivacyManifest(readTextFile(appDirectory, 'PrivacyInfo.xcprivacy'));
  const podProperties = JSON.parse(readTextFile(iosDirectory, 'Podfile.properties.json'));
  assert.equal(podProperties['expo.sqlite.useSQLCipher'], 'true');
  for (const language of UI_LANGUAGES) {
    const path = join(appDirectory, 'Supporting', `${language}.lproj`, 'InfoPlist.strings');
    assert.match(readTextFile(path), PURPOSE_STRINGS_PATTERN);
  }
}
