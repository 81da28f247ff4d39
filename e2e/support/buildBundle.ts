import type { FullConfig } from '@playwright/test';

/** Requests the preview's bundle once, so that no test's timeout includes Metro's first build. */
export default async function buildBundle(config: FullConfig) {
  const baseUrl = config.projects[0]?.use.baseURL ?? '';
  const html = await (await fetch(baseUrl)).text();
  const [, bundlePath = ''] = /<script src="([^"]+)"/.exec(html) ?? [];
  const response = await fetch(new URL(bundlePath, baseUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status ${response.status}: ${body}`);
}
