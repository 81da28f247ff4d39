import { expect } from '@playwright/test';

import { getScreenState } from './states';
import { openScreenState } from './states/screenState';
import { setFontScale, SKY_TIMES, VIEWPORTS, waitForImages } from './support/phone';
import { test } from './support/sharedPage';
import { measureWhiteTextContrast } from './support/skyContrast';

const MIN_CONTRAST_RATIO = 4.5;

const STATE_NAMES = [
  'onboarding-welcome',
  'today-day',
  'timer-setup',
  'timer-running',
  'timer-finished',
  'widgets-step',
];

for (const [skyPhase, time] of Object.entries(SKY_TIMES)) {
  for (const name of STATE_NAMES) {
    test(`the white text of ${name} is legible at ${skyPhase}`, async ({ page }) => {
      async function expectContrast(layoutName: string) {
        await waitForImages(page);
        const lines = await measureWhiteTextContrast(page);
        expect(lines.length).toBeGreaterThan(1);
        expect
          .soft(
            lines.filter(({ ratio }) => ratio < MIN_CONTRAST_RATIO),
            layoutName,
          )
          .toEqual([]);
      }

      await openScreenState(page, { ...getScreenState(name), time });
      await expectContrast('390 pt');
      await page.setViewportSize(VIEWPORTS.small);
      await expectContrast('320 pt');
      await setFontScale(page, 2);
      await expectContrast('320 pt at 200%');
    });
  }
}
