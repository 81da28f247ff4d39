/** Writes the name, licence and copyright holder of each runtime dependency for the About screen. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import packageJson from '../package.json';

const PROJECT_DIRECTORY = join(__dirname, '..');
const COPYRIGHT_PATTERN = /^\s*(Copyright (?:\(c\)|©|\d{4}).*?)(?:\s*[(<]\S*[@/]\S*[)>].*)?\s*$/im;

function findCopyright(packageDirectory: string): string | undefined {
  return readdirSync(packageDirectory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => readFileSync(join(packageDirectory, fileName), 'utf8'))
    .map((text) => COPYRIGHT_PATTERN.exec(text)?.[1])
    .findLast(Boolean);
}

const licences = Object.keys(packageJson.dependencies).map((name) => {
  const packageDirectory = join(PROJECT_DIRECTORY, 'node_modules', name);
  const manifest = JSON.parse(readFileSync(join(packageDirectory, 'package.json'), 'utf8'));
  return { name, licence: String(manifest.license), copyright: findCopyright(packageDirectory) };
});

writeFileSync(
  join(PROJECT_DIRECTORY, 'assets', 'licences.json'),
  `${JSON.stringify(licences, null, 2)}\n`,
);
