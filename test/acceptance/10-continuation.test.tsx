import { screen } from '@testing-library/react-native';

import { relaunchApp, renderApp } from '../renderApp';
import { listAllMarkerLabels } from '../trailActions';
import { press } from '../userActions';

beforeEach(async () => {
  const { device } = await renderApp({ progress: { currentNumber: 365 } });
  await press('Mark done');
  await relaunchApp(device, '2027-03-09T07:00');
});

test('the day after step 365, Today shows continuation step 1', () => {
  expect(screen.getByText('CONTINUATION 1 · FAR RIDGE')).toBeOnTheScreen();
});

test('the day after step 365, the map shows 84 new markers', async () => {
  await press('Trail', 'tab');

  expect(listAllMarkerLabels().filter((label) => label.startsWith('Continuation'))).toHaveLength(
    84,
  );
});
