import { test as baseTest, type Page } from '@playwright/test';

/**
 * A `test` whose `page` lasts as long as the worker, so that the app, SQLite and axe are compiled
 * once. Each test starts with `openScenario`, which replaces the simulated phone and all its data.
 */
export const test = baseTest.extend<object, { workerPage: Page }>({
  workerPage: [
    async ({ browser }, providePage, { project }) => {
      const { baseURL, locale, timezoneId, contextOptions } = project.use;
      const context = await browser.newContext({ baseURL, locale, timezoneId, ...contextOptions });
      await providePage(await context.newPage());
      await context.close();
    },
    { scope: 'worker' },
  ],
  page: async ({ workerPage, viewport, colorScheme }, providePage) => {
    if (viewport) await workerPage.setViewportSize(viewport);
    await workerPage.emulateMedia({ colorScheme });
    await providePage(workerPage);
    for (const otherPage of workerPage.context().pages().slice(1)) await otherPage.close();
  },
});
