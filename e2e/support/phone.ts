import type { Page } from '@playwright/test';

import type {} from '../../dev/previewDevice';

/** A Thursday. */
const DEFAULT_TIME = '2027-09-16T09:12';

function waitForLaunch(page: Page) {
  return page.waitForFunction(
    () => window.previewDevice?.system.lifecycle.isSplashScreenVisible === false,
    undefined,
    { timeout: 90_000 },
  );
}

/** Opens the app alone, without the control panel, on the data of `scenario`. */
export async function openScenario(page: Page, scenario: string, time = DEFAULT_TIME) {
  await page.goto(`/?phone&scenario=${scenario}&time=${time}`);
  await waitForLaunch(page);
}

export async function relaunchApp(page: Page) {
  await page.reload();
  await waitForLaunch(page);
}

export function advanceClock(page: Page, durationMs: number) {
  return page.evaluate((value) => window.previewDevice.system.clock.advance(value), durationMs);
}

export function setAppStatus(page: Page, status: 'active' | 'inactive' | 'background') {
  return page.evaluate((value) => window.previewDevice.system.lifecycle.setStatus(value), status);
}

/** Answers the next permission or biometric prompt. */
export async function answerPrompt(page: Page, isAccepted: boolean) {
  await page.waitForFunction(() => window.previewDevice.system.pendingPrompt !== null);
  await page.evaluate(
    (value) => window.previewDevice.system.pendingPrompt?.answer(value),
    isAccepted,
  );
}

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export function press(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

/** Presses the list row with this title; a row's label continues with its value and subtitle. */
export function pressRow(page: Page, title: string) {
  const selector = `[aria-label=${JSON.stringify(title)}], [aria-label^=${JSON.stringify(`${title}, `)}]`;
  return page.getByRole('button').and(page.locator(selector)).last().click();
}

/** Waits for a commit, for the `onLayout` handlers that it triggers, and for their commit. */
export function waitForLayout(page: Page) {
  return page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

export async function setPhoneLanguage(page: Page, languageTag: string) {
  await page.evaluate((value) => window.previewDevice.locale.setLanguage(value), languageTag);
  await waitForLayout(page);
}
