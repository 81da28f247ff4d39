import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { SCREEN_STATES } from './states';
import { openScreenState } from './states/screenState';
import { applyFontScale, findTargetFaults, findTextFaults } from './support/layoutFaults';
import { setPhoneLanguage, waitForLayout } from './support/phone';

/** Long compounds, wide letters, right-to-left and no spaces. */
const SWEEP_LANGUAGES = process.env.SWEEP_LANGUAGES?.split(',') ?? [
  'de',
  'fi',
  'ru',
  'ta',
  'ar',
  'ja',
];

/** These rules are about a web page's keyboard use and DOM structure, which a phone lacks. */
const WEB_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

// One test for each state, with a step for each scan, because opening a state is the slow part.
for (const state of SCREEN_STATES) {
  test(`${state.name} is usable at 320 pt`, async ({ page }) => {
    await openScreenState(page, state, 'en');

    expect.soft(await findAxeViolations(page), 'accessibility').toEqual([]);
    expect.soft(await page.evaluate(findTargetFaults), 'touch targets').toEqual([]);

    for (const language of [...SWEEP_LANGUAGES, 'en']) {
      await setPhoneLanguage(page, language);
      expect.soft(await page.evaluate(findTextFaults), `text in ${language}`).toEqual([]);
    }

    await page.evaluate(applyFontScale, 2);
    await waitForLayout(page);
    expect.soft(await page.evaluate(findTextFaults), 'text at 200%').toEqual([]);
  });
}
