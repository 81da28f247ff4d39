import { test } from '@playwright/test';

import type { UiLanguage } from '../../src/constants/languages';
import { durationsMs } from '../../src/theme/motion';
import { SCREEN_STATES } from '../states';
import { openScreenState } from '../states/screenState';
import { applyFontScale } from '../support/layoutFaults';

const language = (process.env.SCREENSHOT_LANGUAGE ?? 'en') as UiLanguage;

test.use({ locale: language === 'en' ? 'en-GB' : language });

for (const state of SCREEN_STATES) {
  test(state.name, async ({ page }, { project }) => {
    await openScreenState(page, state, language);
    await page.evaluate(applyFontScale, Number(process.env.SCREENSHOT_FONT_SCALE ?? 1));
    await page.waitForTimeout(durationsMs.skyFade);
    await page.screenshot({ path: `screenshots/${language}/${project.name}/${state.name}.png` });
  });
}
