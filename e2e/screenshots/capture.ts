import type { UiLanguage } from '../../src/constants/languages';
import { SCREEN_STATES } from '../states';
import { openScreenState } from '../states/screenState';
import { setFontScale, waitForImages } from '../support/phone';
import { test } from '../support/sharedPage';

const language = (process.env.SCREENSHOT_LANGUAGE ?? 'en') as UiLanguage;
const fontScale = Number(process.env.SCREENSHOT_FONT_SCALE ?? 1);
const outputDirectory = `screenshots/${language}${fontScale === 1 ? '' : `-${fontScale}x`}`;

for (const state of SCREEN_STATES) {
  test(state.name, async ({ page }, { project }) => {
    await openScreenState(page, state, language);
    await setFontScale(page, fontScale);
    await waitForImages(page);
    await page.screenshot({
      path: `${outputDirectory}/${project.name}/${state.name}.png`,
      animations: 'disabled',
    });
  });
}
