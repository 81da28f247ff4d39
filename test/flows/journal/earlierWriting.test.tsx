import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../../src/constants/time';
import { saveHighlight } from '../../../src/database/highlights';
import { buildHighlight, seedEntry } from '../../fixtures/records';
import { openJournalMenuItem } from '../../journalActions';
import { renderApp } from '../../renderApp';
import { backgroundAppFor, press } from '../../userActions';

const SECOND_CYCLE = {
  progress: { cycleNumber: 2 },
  async seed(sql) {
    await seedEntry(sql, { stepNumber: 40, cycleNumber: 1, bodyHtml: '<p>First time</p>' });
    await seedEntry(sql, { stepNumber: 40, cycleNumber: 2, bodyHtml: '<p>Second time</p>' });
    await saveHighlight(sql, buildHighlight({ note: 'Me, at every meal.' }));
  },
};

test('a step shows only the entries from earlier cycles', async () => {
  await renderApp(SECOND_CYCLE);

  expect(screen.getByText('First time')).toBeOnTheScreen();
  expect(screen.queryByText('Second time')).toBeNull();
});

test('entries from earlier cycles are behind the lock', async () => {
  await renderApp({ ...SECOND_CYCLE, lockOn: true });

  expect(screen.getByText('WHEN YOU WERE HERE BEFORE')).toBeOnTheScreen();
  expect(screen.queryByText('First time')).toBeNull();
});

test('a note in the list of highlights opens its step', async () => {
  await renderApp(SECOND_CYCLE);
  await openJournalMenuItem('Highlights and notes');
  await press('Step 1, A woman gets on a bus, Me, at every meal.');

  expect(screen.getByText('Let the ground take your weight')).toBeOnTheScreen();
});

test('the list of highlights is behind the lock', async () => {
  const { device } = await renderApp({ ...SECOND_CYCLE, lockOn: true });
  await openJournalMenuItem('Highlights and notes');
  device.authenticator.isAccepting = false;
  await backgroundAppFor(device, MS_PER_MINUTE);

  expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
  expect(screen.queryByText('Me, at every meal.')).toBeNull();
});
