/** Plants one fault for each scan of screens.spec.ts, so that no scan can pass by seeing nothing. */
import { expect, type Page } from '@playwright/test';

import { getScreenState } from './states';
import { openScreenState } from './states/screenState';
import { findAxeViolations } from './support/axe';
import { findTargetFaults, findTextFaults } from './support/layoutFaults';
import { setFontScale, setPhoneLanguage } from './support/phone';
import { test } from './support/sharedPage';
import { measureWhiteTextContrast } from './support/skyContrast';

function restyleRowTitle(page: Page, cssText: string) {
  return page
    .getByText('Reminders', { exact: true })
    .evaluate(({ style }, value) => (style.cssText += value), cssText);
}

test.beforeEach(({ page }) => openScreenState(page, getScreenState('settings-list')));

test('200% text doubles body text', async ({ page }) => {
  await setFontScale(page, 2);

  await expect(page.getByText('Reminders', { exact: true })).toHaveCSS('font-size', '32px');
});

test('200% text stops at maxFontSizeMultiplier', async ({ page }) => {
  await setFontScale(page, 2);

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('font-size', '22.4px');
});

test('a change of the phone language translates the open screen', async ({ page }) => {
  await setPhoneLanguage(page, 'de');

  expect(await page.getByRole('heading', { name: 'Einstellungen' }).isVisible()).toBe(true);
});

for (const [expectedFault, cssText] of [
  ['cut off: Reminders', 'width: 40px; white-space: nowrap'],
  ['broken word: Reminders', 'width: 40px'],
  ['overlap: Reminders / Widgets', 'transform: translateY(57px)'],
] as const) {
  test(`the text scan reports "${expectedFault}"`, async ({ page }) => {
    await restyleRowTitle(page, cssText);

    expect(await page.evaluate(findTextFaults)).toContain(expectedFault);
  });
}

test('the target scan reports a 40 pt button', async ({ page }) => {
  await page
    .getByRole('button', { name: 'Back', exact: true })
    .evaluate(({ style }) => (style.cssText += 'min-width: 0; width: 40px'));

  expect(await page.evaluate(findTargetFaults)).toEqual(['small target: Back']);
});

test('the accessibility scan reports light grey text', async ({ page }) => {
  await restyleRowTitle(page, 'color: #ccc');

  expect(await findAxeViolations(page)).toEqual([expect.stringContaining('color-contrast')]);
});

test('white text on a white card measures 1:1', async ({ page }) => {
  await restyleRowTitle(page, 'color: #fff');

  expect(await measureWhiteTextContrast(page)).toEqual([
    { text: 'Reminders', ratio: expect.closeTo(1, 1) },
  ]);
});
