import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { listMarkerLabels } from '../trailActions';
import { press, typeText } from '../userActions';

beforeEach(async () => {
  await renderApp({ progress: null });
  await press('Begin');
  await press('I’m on step…', 'radio');
  await typeText('Step number', '40');
  await press('Continue');
  await press('Go to step 40');
});

test('after starting on step 40, Today shows it', () => {
  expect(screen.getByText('STEP 40 · FOREST')).toBeOnTheScreen();
});

test('after starting on step 40, the map marks it as current', async () => {
  await press('Trail', 'tab');

  expect(listMarkerLabels()).toEqual(
    expect.arrayContaining(['Step 39, Passed', 'Step 40, You are here', 'Step 41, Ahead']),
  );
});
