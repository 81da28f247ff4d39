import { screen } from '@testing-library/react-native';

import { openReminders } from '../reminderActions';
import { renderApp } from '../renderApp';
import { press } from '../userActions';

test('a denied permission shows the settings banner and leaves the switches off', async () => {
  const { device } = await renderApp();
  device.reminderScheduler.answerPrompt = async () => 'denied';
  await openReminders();
  await press('Morning', 'switch');
  await press('Evening', 'switch');
  await press('Hourly', 'switch');

  expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(3);
  expect(await device.reminderScheduler.getPending()).toEqual([]);
});
