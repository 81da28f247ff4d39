/** Generates both native projects and release bundles in a temporary directory, and checks them. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { checkAndroid } from './checkAndroid';
import { checkBundles } from './checkBundles';
import { checkIos } from './checkIos';
import { checkNativeModules } from './checkNativeModules';
import { checkWidgets } from './checkWidgets';
import { generateNativeProjects } from './project';

const { values: options } = parseArgs({ options: { 'skip-bundles': { type: 'boolean' } } });
const checks = [checkAndroid, checkIos, checkNativeModules, checkWidgets];
if (!options['skip-bundles']) checks.push(checkBundles);

const projectDirectory = mkdtempSync(join(tmpdir(), 'daycairn-native-'));
try {
  generateNativeProjects(projectDirectory);
  for (const runCheck of checks) {
    runCheck(projectDirectory);
    console.log(`${runCheck.name} passed`);
  }
} finally {
  rmSync(projectDirectory, { recursive: true, force: true });
}
