import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { readTable } from '../testDevice';
import { advancePlayback, beginPractice, openTimer, setDuration } from '../timerActions';
import { press, setAppStatus } from '../userActions';

test('a 1-minute practice with rain rings at 1:00 on a locked phone, is saved and raises the ring', async () => {
  const { device } = await renderApp({ settings: { targetMinutes: 10 } });
  await openTimer();
  await setDuration(1);
  await press('Rain', 'radio');
  await beginPractice();
  await setAppStatus(device, 'background');

  await advancePlayback(device, 59_750);
  expect(device.audio.getAudibleSounds()).toEqual({ rain: 0.5 });

  await advancePlayback(device, 250);
  expect(device.audio.playedBells).toEqual([
    { sound: 'singing_bowl', timeMs: Date.parse('2027-03-08T09:00:00') },
    { sound: 'temple_bell', timeMs: Date.parse('2027-03-08T09:01:00') },
  ]);
  expect(await readTable(device, 'practiceSession')).toMatchObject([
    {
      stepNumber: 40,
      plannedSec: 60,
      actualSec: 60,
      bell: 'temple_bell',
      sound: 'rain',
      completed: 1,
    },
  ]);

  await setAppStatus(device, 'active');
  await press('Back to Today');
  expect(screen.getByLabelText('1 of 10 minutes today')).toHaveAccessibilityValue({ now: 10 });
});
