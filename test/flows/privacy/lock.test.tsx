import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../../src/constants/time';
import { privateApi } from '../../../src/store/api/baseApis';
import { SENTINEL, seedPrivateJournal } from '../../fixtures/privateJournal';
import { getEditorText, openEntry, openJournalTab, typeEntryText } from '../../journalActions';
import { isSentinelRendered } from '../../privacyActions';
import { renderAppWithReminders } from '../../reminderActions';
import { relaunchApp, renderApp } from '../../renderApp';
import { searchJournal } from '../../searchActions';
import { openSettingsRow } from '../../settingsActions';
import { backgroundAppFor, flushUpdates, press, setAppStatus } from '../../userActions';

const STEP = { series: 'main', number: 40 };

/** Step 42 is a review, so Today also lists the entry of step 40. */
const LOCKED_OPTIONS = { lockOn: true, seed: seedPrivateJournal, progress: { currentNumber: 42 } };

function getRootNavigation() {
  return screen.UNSAFE_root.findAll((node) => node.props.navigation?.push)[0].props.navigation;
}

function navigateTo(routeName: string) {
  const parameters = { step: STEP, entryId: 'entry', month: '2027-03' };
  return flushUpdates(() => getRootNavigation().navigate(routeName, parameters));
}

async function renderLockedApp() {
  const app = await renderApp(LOCKED_OPTIONS);
  app.device.authenticator.isAccepting = false;
  return app;
}

/** Unlocks on the Journal tab. Later prompts are cancelled. */
async function renderUnlockedApp() {
  const app = await renderApp(LOCKED_OPTIONS);
  await openJournalTab();
  app.device.authenticator.isAccepting = false;
  return app;
}

describe('while every prompt is cancelled', () => {
  test('no tab or route renders writing', async () => {
    await renderLockedApp();
    for (const tab of ['Journal', 'Trail', 'Year']) await press(tab, 'tab');
    const { routeNames } = getRootNavigation().getState();
    expect(routeNames).toContain('Editor');

    for (const routeName of routeNames.filter((name) => name !== 'Tabs')) {
      await navigateTo(routeName);
      expect([routeName, isSentinelRendered()]).toEqual([routeName, false]);
      await flushUpdates(getRootNavigation().pop);
    }
  });

  test('every private endpoint rejects', async () => {
    const { store } = await renderLockedApp();
    const results = [];
    await flushUpdates(async () => {
      for (const { name, initiate } of Object.values(privateApi.endpoints)) {
        results.push({ name, code: (await store.dispatch(initiate({}))).error?.code });
      }
    });

    expect(results).toContainEqual({ name: 'getRecoveryCode', code: 'locked' });
    expect(results.filter(({ code }) => code !== 'locked')).toEqual([]);
  });

  test('a tap on the evening reminder stops at the lock', async () => {
    const { device } = await renderAppWithReminders({ eveningOn: true }, LOCKED_OPTIONS);
    device.authenticator.isAccepting = false;
    const [id] = await device.reminderScheduler.getPending();
    await flushUpdates(() => device.reminderScheduler.tapNotification(id));

    expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
    expect(isSentinelRendered()).toBe(false);
  });

  test.each(['Recovery code', 'Backup file'])('"%s" stops at the lock', async (title) => {
    await renderLockedApp();
    await openSettingsRow(title);

    expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
  });
});

describe('after an unlock', () => {
  test.each(['Editor', 'Tags', 'Highlights', 'RecentlyDeleted', 'Month'])(
    'relocking removes the writing from %s and the screens under it',
    async (routeName) => {
      const { device } = await renderUnlockedApp();
      await navigateTo(routeName);
      expect(screen.getAllByText(new RegExp(SENTINEL))).not.toEqual([]);
      await backgroundAppFor(device, MS_PER_MINUTE);

      expect(isSentinelRendered()).toBe(false);
    },
  );

  test('relocking removes an open margin note', async () => {
    const { device } = await renderUnlockedApp();
    await navigateTo('Reader');
    await press('Margin note');
    expect(screen.getByDisplayValue(`A note about ${SENTINEL}.`)).toBeOnTheScreen();
    await backgroundAppFor(device, MS_PER_MINUTE);

    expect(isSentinelRendered()).toBe(false);
  });

  test('relocking removes a search and its results from the screen and the store', async () => {
    const { device, store } = await renderUnlockedApp();
    await searchJournal(device, SENTINEL);
    expect(screen.getByText(`A note about ${SENTINEL}.`)).toBeOnTheScreen();
    await backgroundAppFor(device, MS_PER_MINUTE);

    expect(isSentinelRendered()).toBe(false);
    expect(JSON.stringify(store.getState())).not.toContain(SENTINEL);
  });

  test('going back from a relocked screen renders no writing', async () => {
    const { device } = await renderUnlockedApp();
    await openEntry(/An entry about/);
    await backgroundAppFor(device, MS_PER_MINUTE);
    await flushUpdates(getRootNavigation().pop);

    expect(screen.getByRole('tab', { name: 'Journal' })).toBeSelected();
    expect(isSentinelRendered()).toBe(false);
  });

  test('the widget’s deep link after a relock renders no writing', async () => {
    const { device } = await renderUnlockedApp();
    await backgroundAppFor(device, MS_PER_MINUTE);
    await flushUpdates(device.widgets.tapWidget);

    expect(screen.getByText('Unlock to see what you wrote')).toBeOnTheScreen();
    expect(isSentinelRendered()).toBe(false);
  });

  test('a draft survives a relock and a cancelled prompt', async () => {
    const { device } = await renderUnlockedApp();
    await press('Write');
    await typeEntryText('Half a thought');
    await backgroundAppFor(device, MS_PER_MINUTE);
    device.authenticator.isAccepting = true;
    await press('Unlock');

    expect(getEditorText()).toBe('Half a thought');
  });

  test('59 seconds in the background do not relock', async () => {
    const { device } = await renderUnlockedApp();
    await backgroundAppFor(device, 59_000);

    expect(isSentinelRendered()).toBe(true);
  });

  test.each([
    ['an awake phone', 2 * MS_PER_MINUTE, '2027-03-08T09:00:10'],
    ['a sleeping phone', 0, '2027-03-08T08:59'],
  ])('setting the clock back on %s does not extend it', async (_description, awakeMs, time) => {
    const { device } = await renderUnlockedApp();
    await setAppStatus(device, 'background');
    device.clock.advance(awakeMs);
    device.clock.setTime(time);
    await setAppStatus(device, 'active');

    expect(isSentinelRendered()).toBe(false);
  });

  test('a cold start is locked again', async () => {
    const { device } = await renderUnlockedApp();
    await relaunchApp(device);
    await openJournalTab();

    expect(isSentinelRendered()).toBe(false);
  });

  test('the app switcher shows a cover, without a prompt', async () => {
    const { device } = await renderUnlockedApp();
    await setAppStatus(device, 'inactive');

    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
    expect(device.screenProtection.isEnabled).toBe(true);
    expect(device.authenticator.promptCount).toBe(1);
  });
});

describe('the prompt', () => {
  test('is shown once at a time', async () => {
    const { device } = await renderApp(LOCKED_OPTIONS);
    device.authenticator.waitForAnswer = () => new Promise(() => undefined);
    await openJournalTab();
    await press('Unlock');

    expect(device.authenticator.promptCount).toBe(1);
  });

  test('unlocks after minutes on Android’s passcode screen, which answers before activation', async () => {
    const { device } = await renderApp(LOCKED_OPTIONS);
    device.authenticator.authenticate = jest.fn(async () => {
      device.lifecycle.setStatus('background');
      device.clock.advance(2 * MS_PER_MINUTE);
      return true;
    });
    await openJournalTab();
    await setAppStatus(device, 'active');

    expect(isSentinelRendered()).toBe(true);
    expect(device.authenticator.authenticate).toHaveBeenCalledTimes(1);
  });

  test('is replaced by an explanation on a phone without a screen lock', async () => {
    const { device } = await renderLockedApp();
    device.authenticator.enrolledLevel = 'none';
    await openJournalTab();

    expect(screen.getByText(/This phone has no screen lock/)).toBeOnTheScreen();
    expect(isSentinelRendered()).toBe(true);
  });
});

describe('the switch', () => {
  test.each([
    { lockOn: false, isAccepting: false, expected: false },
    { lockOn: true, isAccepting: false, expected: true },
    { lockOn: true, isAccepting: true, expected: false },
  ])(
    'from $lockOn with isAccepting $isAccepting stores $expected',
    async ({ lockOn, isAccepting, expected }) => {
      const { device } = await renderApp({ lockOn });
      device.authenticator.isAccepting = isAccepting;
      await press('Settings');
      await press('Journal lock', 'switch');
      await relaunchApp(device);
      await press('Settings');

      expect(
        screen.getByRole('switch', { name: 'Journal lock', checked: expected }),
      ).toBeOnTheScreen();
    },
  );

  test('is disabled with an explanation until biometrics are enrolled', async () => {
    const { device } = await renderApp();
    device.authenticator.enrolledLevel = 'passcode';
    await press('Settings');
    expect(screen.getByRole('switch', { name: 'Journal lock' })).toBeDisabled();
    expect(screen.getByText(/First set up face or fingerprint unlock/)).toBeOnTheScreen();

    device.authenticator.enrolledLevel = 'biometric';
    await backgroundAppFor(device, 30_000);
    expect(screen.getByRole('switch', { name: 'Journal lock' })).toBeEnabled();
  });

  test('is offered in onboarding', async () => {
    const { device } = await renderApp({ progress: null });
    await press('Begin');
    await press('Continue');
    await press('Lock my journal', 'switch');
    await press('Go to step 1');
    device.authenticator.isAccepting = false;
    await relaunchApp(device);
    await openJournalTab();

    expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
  });
});
