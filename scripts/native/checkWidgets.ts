import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { getTranslator } from '../../src/i18n';
import widgetNames from '../../src/widgets/widgetNames.json';

import { readTextFile } from './project';

const APP_GROUP = 'group.app.daycairn';
const SOUND_NAMES = ['hourly_chime', 'singing_bowl', 'temple_bell', 'small_chime', 'gong'];

function assertFileExists(path: string): void {
  assert.ok(existsSync(path), `Expected a file at ${path}`);
}

function assertFileIncludes(path: string, expectedTexts: string[]): void {
  const content = readTextFile(path);
  for (const expectedText of expectedTexts) {
    assert.ok(content.includes(expectedText), `Expected ${path} to include ${expectedText}`);
  }
}

function checkIosProject(iosDirectory: string): void {
  const extensionDirectory = join(iosDirectory, 'ExpoWidgetsTarget');
  assertFileIncludes(join(extensionDirectory, 'index.swift'), [`${widgetNames.ios}()`]);
  assertFileIncludes(join(extensionDirectory, `${widgetNames.ios}.swift`), [
    '.supportedFamilies([.systemSmall, .systemMedium])',
    '.contentMarginsDisabled()',
    '.description("")',
  ]);
  assertFileIncludes(join(extensionDirectory, 'ExpoWidgetsTarget.entitlements'), [APP_GROUP]);
  assertFileIncludes(join(iosDirectory, 'Daycairn/Daycairn.entitlements'), [APP_GROUP]);
  assertFileIncludes(join(iosDirectory, 'Daycairn/Info.plist'), ['<string>daycairn</string>']);
  assertFileIncludes(join(iosDirectory, 'Daycairn.xcodeproj/project.pbxproj'), [
    'ExpoWidgetsTarget.appex',
    ...SOUND_NAMES.map((name) => `${name}.wav in Resources`),
  ]);
}

function checkAndroidProject(sourceDirectory: string): void {
  const names = Object.values(widgetNames.android);
  assertFileIncludes(join(sourceDirectory, 'AndroidManifest.xml'), [
    ...names.map((name) => `<receiver android:name=".widget.${name}"`),
    '<data android:scheme="daycairn"/>',
    '<uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM"/>',
  ]);
  for (const name of names) {
    assertFileExists(join(sourceDirectory, `java/app/daycairn/widget/${name}.java`));
    assertFileIncludes(join(sourceDirectory, `res/xml/widgetprovider_${name.toLowerCase()}.xml`), [
      'android:updatePeriodMillis="1800000"',
    ]);
  }
  assertFileExists(join(sourceDirectory, 'assets/fonts/NotoSerif_500Medium.ttf'));
  for (const name of SOUND_NAMES) assertFileExists(join(sourceDirectory, `res/raw/${name}.wav`));
}

function checkAndroidDescriptions(appDirectory: string): void {
  const resourceDirectory = join(appDirectory, 'src/main/res');
  assertFileIncludes(join(resourceDirectory, 'values/strings.xml'), [
    '>@string/widget_description<',
  ]);
  for (const [directoryName, language] of [
    ['values', 'en'],
    ['values-b+zh+Hans', 'zh-Hans'],
    ['values-iw', 'he'],
  ] as const) {
    assertFileIncludes(join(resourceDirectory, directoryName, 'widget_description.xml'), [
      getTranslator(language)('reminders.morning.description'),
    ]);
  }
  assertFileIncludes(join(appDirectory, 'build.gradle'), ['resourceConfigurations += ["iw","in"]']);
}

/** Asserts that the prebuilt projects register the widgets and bundle the notification sounds. */
export function checkWidgets(projectDirectory: string): void {
  checkIosProject(join(projectDirectory, 'ios'));
  checkAndroidProject(join(projectDirectory, 'android/app/src/main'));
  checkAndroidDescriptions(join(projectDirectory, 'android/app'));
}
