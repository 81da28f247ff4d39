import type { Page } from '@playwright/test';

import type {} from '../../dev/previewDevice';

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  regular: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

/** A time on one Thursday for each sky. */
export const SKY_TIMES = {
  dawn: '2027-09-16T06:40',
  day: '2027-09-16T09:12',
  dusk: '2027-09-16T18:30',
  night: '2027-09-16T21:40',
};

/** Longer than the debounce of a search field. */
const IDLE_DURATION_MS = 180;

/** Opens the app alone, without the control panel, on the data of `scenario`. */
export async function openScenario(page: Page, scenario: string, time = SKY_TIMES.day) {
  if (page.url().endsWith('/?phone')) {
    await page.evaluate((launch) => window.startPhone(launch.scenario, launch.time), {
      scenario,
      time,
    });
  } else {
    await page.goto(`/?phone&scenario=${scenario}&time=${time}`);
  }
  await page.waitForFunction(
    () => window.previewDevice?.system.lifecycle.isSplashScreenVisible === false,
  );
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
function waitForLayout(page: Page) {
  return page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Waits until the DOM has not changed for `IDLE_DURATION_MS`. */
export function waitForIdle(page: Page) {
  return page.evaluate(
    (durationMs) =>
      new Promise<void>((resolve) => {
        let timeoutId = setTimeout(stopObserving, durationMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(stopObserving, durationMs);
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });

        function stopObserving() {
          observer.disconnect();
          resolve();
        }
      }),
    IDLE_DURATION_MS,
  );
}

/** Loads all images, lazy ones included, and waits until they are rendered. */
export async function waitForImages(page: Page) {
  await waitForLayout(page);
  await page.evaluate(async () => {
    for (const image of document.images) image.loading = 'eager';
    await Promise.all([...document.images].map((image) => image.decode()));
  });
  await waitForLayout(page);
}

export async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate((value) => window.previewDevice.simulateFontScale(value), fontScale);
  await waitForLayout(page);
}

export async function setPhoneLanguage(page: Page, languageTag: string) {
  await page.evaluate((value) => window.previewDevice.locale.setLanguage(value), languageTag);
  await waitForLayout(page);
}
