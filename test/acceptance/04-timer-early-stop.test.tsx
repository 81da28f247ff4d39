import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { readTable } from '../testDevice';
import { lockPhoneFor, startPractice } from '../timerActions';
import { press } from '../userActions';

test('stopping at 20 seconds saves no session', async () => {
  const { device } = await renderApp();
  await startPractice(10);
  await lockPhoneFor(device, 20_000);
  await press('Stop');

  expect(await readTable(device, 'practiceSession')).toEqual([]);
  expect(screen.getByText(/too short to save/)).toBeOnTheScreen();
});

test('stopping at 45 seconds saves a session that is not completed', async () => {
  const { device } = await renderApp();
  await startPractice(10);
  await lockPhoneFor(device, 45_000);
  await press('Stop');

  expect(await readTable(device, 'practiceSession')).toMatchObject([
    { plannedSec: 600, actualSec: 45, completed: 0 },
  ]);
});
