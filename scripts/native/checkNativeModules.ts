import assert from 'node:assert/strict';
import { join } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { listFilePaths, readTextFile, REPOSITORY_DIRECTORY, runPackageBinary } from './project';

/** The parser marks an unexpected token as `ERROR`, and inserts an empty node for a missing one. */
function hasSyntaxError(node: SgNode): boolean {
  return node.kind() === 'ERROR' || node.text() === '' || node.children().some(hasSyntaxError);
}

function checkKotlinSyntax(modulesDirectory: string): void {
  registerDynamicLanguage({ kotlin });
  const paths = listFilePaths(modulesDirectory).filter((path) => path.endsWith('.kt'));
  assert.notEqual(paths.length, 0, `No Kotlin file is under ${modulesDirectory}`);
  for (const path of paths) {
    assert.ok(
      !hasSyntaxError(parse('kotlin', readTextFile(path)).root()),
      `${path} does not parse`,
    );
  }
}

function runAutolinking(command: string, platform: string): string {
  const parameters = [command, '--platform', platform, '--json'];
  return runPackageBinary('expo-modules-autolinking', parameters, REPOSITORY_DIRECTORY);
}

/** Checks that each platform links its own key backup. */
export function checkNativeModules(projectDirectory: string): void {
  checkKotlinSyntax(join(projectDirectory, 'modules'));
  assert.match(runAutolinking('resolve', 'android'), /app\.daycairn\.blockstore\.BlockStoreModule/);
  assert.match(runAutolinking('react-native-config', 'ios'), /react-native-keychain/);
  assert.doesNotMatch(runAutolinking('react-native-config', 'android'), /react-native-keychain/);
}
