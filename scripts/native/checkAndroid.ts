import assert from 'node:assert/strict';
import { join } from 'node:path';

import { DomUtils, parseDocument } from 'htmlparser2';

import { UI_LANGUAGES } from '../../src/constants/languages';

import { readTextFile } from './project';

type XmlElement = ReturnType<typeof DomUtils.getElementsByTagName>[number];

/** Libraries declare some of these in their own manifests, so each needs a removal marker. */
const REMOVED_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const DECLARED_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'MODIFY_AUDIO_SETTINGS',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

const BACKED_UP_PATHS = [
  'file:journal/',
  'database:RKStorage',
  'database:RKStorage-journal',
  'database:RKStorage-wal',
];

function readElements(path: string, tagName: string): XmlElement[] {
  return DomUtils.getElementsByTagName(
    tagName,
    parseDocument(readTextFile(path), { xmlMode: true }),
  );
}

/** Maps each permission to whether it is granted, with the build type's manifest taking priority. */
function readPermissions(sourceDirectory: string, buildType: string): Map<string, boolean> {
  return new Map(
    ['main', buildType]
      .map((sourceSet) => join(sourceDirectory, sourceSet, 'AndroidManifest.xml'))
      .flatMap((path) => readElements(path, 'uses-permission'))
      .map(({ attribs }) => [
        String(attribs['android:name']).replace('android.permission.', ''),
        attribs['tools:node'] !== 'remove',
      ]),
  );
}

function checkPermissions(sourceDirectory: string): void {
  const permissions = readPermissions(sourceDirectory, 'release');
  for (const name of REMOVED_PERMISSIONS) {
    assert.equal(permissions.get(name), false, `The release manifest must remove ${name}`);
  }
  const declaredNames = [...permissions.keys()].filter((name) => permissions.get(name));
  assert.deepEqual(declaredNames.sort(), DECLARED_PERMISSIONS);
  assert.ok(readPermissions(sourceDirectory, 'debug').get('INTERNET'), 'Metro needs INTERNET');
}

function checkBackupRules(mainDirectory: string): void {
  const [application] = readElements(join(mainDirectory, 'AndroidManifest.xml'), 'application');
  assert.equal(application?.attribs['android:allowBackup'], 'true');

  for (const [attribute, sectionName] of [
    ['android:fullBackupContent', 'full-backup-content'],
    ['android:dataExtractionRules', 'cloud-backup'],
    ['android:dataExtractionRules', 'device-transfer'],
  ] as const) {
    const resourceName = String(application.attribs[attribute]).replace('@', '');
    const section = readElements(join(mainDirectory, 'res', `${resourceName}.xml`), sectionName);
    const includedPaths = DomUtils.getElementsByTagName('include', section).map(
      ({ attribs }) => `${attribs.domain}:${attribs.path}`,
    );
    assert.deepEqual(includedPaths, BACKED_UP_PATHS);
  }
}

export function checkAndroid(projectDirectory: string): void {
  const sourceDirectory = join(projectDirectory, 'android/app/src');
  checkPermissions(sourceDirectory);
  checkBackupRules(join(sourceDirectory, 'main'));
  assert.match(
    readTextFile(projectDirectory, 'android/gradle.properties'),
    /^expo\.sqlite\.useSQLCipher=true$/m,
  );
  const locales = readElements(join(sourceDirectory, 'main/res/xml/locales_config.xml'), 'locale');
  assert.deepEqual(
    locales.map(({ attribs }) => attribs['android:name']),
    UI_LANGUAGES,
  );
}
