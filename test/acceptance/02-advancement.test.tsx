import { fireEvent, screen } from '@testing-library/react-native';

import { relaunchApp, renderApp } from '../renderApp';
import { press } from '../userActions';

test('step 40 marked done is followed by step 41 after midnight', async () => {
  const { device } = await renderApp();
  await press('Mark done');
  await relaunchApp(device, '2027-03-09T00:01');

  expect(screen.getByText('STEP 41 · FOREST')).toBeOnTheScreen();
});

test('marking done twice on one day does not move past step 41', async () => {
  const { device } = await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Mark done' }));
  await press('Mark done');
  await press('Done');
  await relaunchApp(device, '2027-03-09T00:01');

  expect(screen.getByText('STEP 41 · FOREST')).toBeOnTheScreen();
});
