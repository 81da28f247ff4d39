import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const REPOSITORY_DIRECTORY = resolve(__dirname, '../..');

/** Prebuild rewrites package.json, so it works on copies. */
const COPIED_NAMES = ['app.config.ts', 'package.json', 'tsconfig.json', 'modules', 'plugins'];
const LINKED_NAMES = ['assets', 'content', 'node_modules', 'src'];

/** Runs the executable `name` of an installed package, and returns its standard output. */
export function runPackageBinary(name: string, parameters: string[], directory: string): string {
  return execFileSync(join(REPOSITORY_DIRECTORY, 'node_modules/.bin', name), parameters, {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
}

export function generateNativeProjects(projectDirectory: string): void {
  for (const name of COPIED_NAMES) {
    cpSync(join(REPOSITORY_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  for (const name of LINKED_NAMES) {
    symlinkSync(join(REPOSITORY_DIRECTORY, name), join(projectDirectory, name));
  }
  runPackageBinary('expo', ['prebuild', '--no-install'], projectDirectory);
}

export function readTextFile(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), 'utf8');
}

/** The absolute paths of all files under `directory`. */
export function listFilePaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}
