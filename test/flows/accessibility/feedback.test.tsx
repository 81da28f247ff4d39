import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../../renderApp';
import { openSettingsRow } from '../../settingsActions';
import { createTestDevice } from '../../testDevice';
import { press, typeText } from '../../userActions';

describe('a render error', () => {
  async function openFailingSettings() {
    const device = createTestDevice();
    device.views = {
      ...device.views,
      Switch() {
        throw new Error('Injected render error');
      },
    };
    await renderApp({ device });
    // React logs the error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await press('Settings');
    consoleError.mockRestore();
  }

  test('shows the error screen', async () => {
    await openFailingSettings();

    expect(screen.getByRole('heading', { name: 'This couldn’t be shown' })).toBeOnTheScreen();
  });

  test('returns to Today on retry', async () => {
    await openFailingSettings();
    await press('Try again');

    expect(screen.getByText('STEP 40 · FOREST')).toBeOnTheScreen();
  });
});

describe('a screen reader announces', () => {
  test('the new value of a stepper', async () => {
    await renderApp();
    await press('Start practice');
    await press('10 minutes', 'radio');
    await press('Increase');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('11');
  });

  test('the error of a field', async () => {
    await renderApp();
    await openSettingsRow('Backup file');
    await typeText('Passphrase', 'seven quiet stones');
    await press('Save a backup file');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'The two passphrases don’t match.',
    );
  });

  test('the title of a banner', async () => {
    const { device } = await renderApp();
    device.reminderScheduler.answerPrompt = async () => 'denied';
    await openSettingsRow(/^Reminders/);
    await press('Morning', 'switch');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Notifications are turned off',
    );
  });
});
