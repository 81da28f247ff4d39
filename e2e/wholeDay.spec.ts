import { expect, test, type Page } from '@playwright/test';

import { getStep } from '../src/i18n/steps';

const STEP_40 = getStep({ series: 'main', number: 40 }, 'en');
const STEP_41 = getStep({ series: 'main', number: 41 }, 'en');
const ENTRY_TEXT = 'The rain slowed and so did I.';

// The workbench shows the control panel beside the phone.
test.use({
  viewport: { width: 1100, height: 920 },
  contextOptions: { reducedMotion: 'no-preference' },
});

function getPhone(page: Page) {
  return page.getByTitle('Daycairn').contentFrame();
}

function pressOnPhone(page: Page, name: string, role: 'button' | 'radio' | 'tab' = 'button') {
  return getPhone(page).getByRole(role, { name, exact: true }).last().click();
}

function pressOnPanel(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('a new user completes step 40 and finds step 41 the next day', async ({ page }) => {
  const phone = getPhone(page);
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.goto('/?scenario=first-launch&time=2027-09-16T09:12');

  await test.step('chooses step 40', async () => {
    await pressOnPhone(page, 'Begin');
    await pressOnPhone(page, 'I’m on step…', 'radio');
    await phone.getByLabel('Step number', { exact: true }).fill('40');
    await pressOnPhone(page, 'Continue');
    await pressOnPhone(page, 'Go to step 40');
    await expect(phone.getByRole('heading', { name: STEP_40.title })).toBeVisible();
  });

  await test.step('reads to the end of the instructions', async () => {
    for (const paragraph of [...STEP_40.body, ...STEP_40.practice]) {
      await phone.getByText(paragraph).scrollIntoViewIfNeeded();
      await expect(phone.getByText(paragraph)).toBeInViewport();
    }
  });

  await test.step('practises for 5 minutes, with a phone call in between', async () => {
    await pressOnPhone(page, 'Start practice');
    await pressOnPhone(page, '5 minutes', 'radio');
    await pressOnPhone(page, 'Rain', 'radio');
    await pressOnPhone(page, 'Begin');
    await pressOnPhone(page, 'Allow');
    await pressOnPanel(page, 'Accept');
    await expect(
      phone.getByRole('progressbar', { name: /^4:\d[0-7], of 5 minutes$/ }),
    ).toBeVisible();

    await pressOnPanel(page, 'Start a phone call');
    await expect(phone.getByRole('button', { name: 'Resume' })).toBeVisible();
    await pressOnPanel(page, 'End the phone call');
    await expect(phone.getByRole('button', { name: 'Pause' })).toBeVisible();

    for (let minute = 0; minute < 5; minute += 1) await pressOnPanel(page, '+1 min');
    await expect(phone.getByRole('heading', { name: '5 quiet minutes' })).toBeVisible();
  });

  await test.step('writes', async () => {
    await pressOnPhone(page, 'Write now');
    const editor = phone.getByTestId('editor-page').contentFrame().getByRole('textbox');
    await editor.pressSequentially(ENTRY_TEXT);
    await pressOnPhone(page, 'Back');
  });

  await test.step('marks the step done', async () => {
    await pressOnPhone(page, 'Mark done');
    await expect(phone.getByText('Step 41 will be here tomorrow.')).toBeVisible();
  });

  await test.step('finds the step, the practice and the entry after a reload', async () => {
    await page.reload();
    await expect(phone.getByRole('heading', { name: STEP_40.title })).toBeVisible();
    await expect(phone.getByLabel('5 of 15 minutes today')).toBeVisible();
    await pressOnPhone(page, 'Journal', 'tab');
    await expect(phone.getByText(ENTRY_TEXT)).toBeVisible();
  });

  await test.step('finds step 41 the next day', async () => {
    await pressOnPhone(page, 'Today', 'tab');
    await pressOnPanel(page, '+1 day');
    await expect(phone.getByRole('heading', { name: STEP_41.title })).toBeVisible();
    await expect(phone.getByLabel('0 of 15 minutes today')).toBeVisible();
  });

  expect(pageErrors).toEqual([]);
});
