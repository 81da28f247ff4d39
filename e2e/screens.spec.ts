import { expect } from '@playwright/test';

import { SCREEN_STATES } from './states';
import { openScreenState } from './states/screenState';
import { SHARED_SCANS } from './states/sharedScans';
import { findAxeViolations } from './support/axe';
import { findTargetFaults, findTextFaults } from './support/layoutFaults';
import { setFontScale, setPhoneLanguage, VIEWPORTS } from './support/phone';
import { test } from './support/sharedPage';

/** Long compounds, wide letters, right-to-left and no spaces. */
const SWEEP_LANGUAGES = (process.env.SWEEP_LANGUAGES ?? 'de,fi,ru,ta,ar,ja').split(',');

const COVERED_NAMES = Object.values(SHARED_SCANS).flat();
const SCANNED_STATES = SCREEN_STATES.filter(({ name }) => !COVERED_NAMES.includes(name));

test.use({ viewport: VIEWPORTS.small });

test('each state that shares its scan is scanned', () => {
  const scannedNames = SCANNED_STATES.map(({ name }) => name);

  expect(scannedNames).toEqual(expect.arrayContaining(Object.keys(SHARED_SCANS)));
});

// One test for each state, with a soft assertion for each scan, because opening a state is slow.
for (const state of SCANNED_STATES) {
  test(`${state.name} is usable at 320 pt`, async ({ page }) => {
    await openScreenState(page, state);

    expect.soft(await findAxeViolations(page), 'accessibility').toEqual([]);
    expect.soft(await page.evaluate(findTargetFaults), 'touch targets').toEqual([]);

    for (const language of [...SWEEP_LANGUAGES, 'en']) {
      await setPhoneLanguage(page, language);
      expect.soft(await page.evaluate(findTextFaults), `text in ${language}`).toEqual([]);
    }

    await setFontScale(page, 2);
    expect.soft(await page.evaluate(findTextFaults), 'text at 200%').toEqual([]);
  });
}
