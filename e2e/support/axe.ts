import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** These rules are about a web page's keyboard use, which a phone lacks. */
const WEB_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

const TOP_MODAL_SELECTOR = '[role=dialog]';

/** Lists the WCAG A and AA violations of the top modal, or else of the screen. */
export async function findAxeViolations(page: Page) {
  const hasModal = await page.locator(TOP_MODAL_SELECTOR).isVisible();
  // AxeBuilder evaluates `axeSource` before each scan, and one page needs axe only once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? 'window.axe' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ iframes: false, preload: false, reporter: 'no-passes' })
    .include(hasModal ? TOP_MODAL_SELECTOR : 'body')
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
