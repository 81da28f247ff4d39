import fs from 'node:fs';

import type { FakeDevice } from '../../fakes/device';
import { renderApp, type RenderAppOptions } from '../../renderApp';
import { openSettingsRow } from '../../settingsActions';
import { press } from '../../userActions';

export async function openExport(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openSettingsRow('Export');
  return app;
}

export function getSharedText(device: FakeDevice) {
  return device.files.sharedFiles.at(-1).content.toString();
}

export async function exportText(device: FakeDevice) {
  await press('Plain text', 'radio');
  await press('Export text');
  return getSharedText(device);
}

export async function printBook(device: FakeDevice) {
  await press('Book', 'radio');
  await press('Print book');
  return device.printing.printedJobs.at(-1).html;
}

/** The texts on the title page, followed by those of each chapter. */
export function listBookSections(html: string) {
  return html.match(/<section.*?<\/section>/gs).map((section) =>
    section
      .split(/<[^>]*>/)
      .map((text) => text.trim())
      .filter(Boolean),
  );
}

export function listPlaintextFiles({ files: { cacheDirectory } }: FakeDevice) {
  if (!fs.existsSync(cacheDirectory)) return [];
  const paths = fs.readdirSync(cacheDirectory, { recursive: true, encoding: 'utf8' });
  return paths.filter((path) => /\.(txt|pdf)$/.test(path));
}
