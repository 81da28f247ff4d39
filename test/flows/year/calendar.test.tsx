import { screen } from '@testing-library/react-native';

import { saveHighlight } from '../../../src/database/highlights';
import { savePracticeSession } from '../../../src/database/practiceSessions';
import { buildHighlight, buildSession, seedEntry } from '../../fixtures/records';
import { getEditorText, writeEntry } from '../../journalActions';
import { relaunchApp, renderApp } from '../../renderApp';
import { createTestDevice, moveToTimeZone } from '../../testDevice';
import { press } from '../../userActions';

test('an empty year says how it fills', async () => {
  await renderApp();
  await press('Year', 'tab');

  expect(screen.getByText('Each day you practise or write gets a dot')).toBeOnTheScreen();
});

test('a leap year has a 29 February', async () => {
  await renderApp({
    time: '2028-03-01T09:00',
    seed: (sql) => seedEntry(sql, { localDate: '2028-02-29' }),
  });
  await press('Year', 'tab');
  await press(/^February/);

  expect(screen.getByLabelText('Tuesday 29 February, Written')).toBeOnTheScreen();
});

test('a mark in the last hour of a 25-hour day counts for that day', async () => {
  await renderApp({ time: '2027-10-31T23:30' });
  await press('Mark done');
  await press('Year', 'tab');
  await press(/^October/);

  expect(screen.getByLabelText('Sunday 31 October, Practised')).toBeOnTheScreen();
});

test('days from an earlier cycle keep their dots', async () => {
  await renderApp({
    progress: { cycleNumber: 2 },
    seed: (sql) => savePracticeSession(sql, buildSession({ cycleNumber: 1 })),
  });
  await press('Year', 'tab');

  expect(screen.getByLabelText('March, Days practised: 1. Days written: 0.')).toBeOnTheScreen();
});

test.each([
  ['a margin note', 1, (sql) => saveHighlight(sql, buildHighlight({ note: 'Yes' }))],
  ['a highlight without a note', 0, (sql) => saveHighlight(sql, buildHighlight())],
  ['a deleted entry', 0, (sql) => seedEntry(sql, { deletedAt: Date.parse('2027-03-08') })],
])('%s counts as written days: %i', async (_description, expectedCount, seed) => {
  await renderApp({ seed });
  await press('Year', 'tab');

  expect(
    screen.getByLabelText(`March, Days practised: 0. Days written: ${expectedCount}.`),
  ).toBeOnTheScreen();
});

describe('with entries from 2019 and 2024', () => {
  beforeEach(async () => {
    await renderApp({
      async seed(sql) {
        await seedEntry(sql, { localDate: '2019-12-31' });
        await seedEntry(sql, { localDate: '2024-01-01' });
      },
    });
    await press('Year', 'tab');
    await press(/^Choose a year/);
  });

  test('the switcher lists those years and the current one', () => {
    const labels = screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);

    expect(labels).toEqual(['2027', '2024', '2019']);
  });

  test('choosing a year shows its days', async () => {
    await press('2019', 'radio');

    expect(
      screen.getByLabelText('December, Days practised: 0. Days written: 1.'),
    ).toBeOnTheScreen();
  });
});

test('a day lists its practice sessions', async () => {
  await renderApp({ seed: (sql) => savePracticeSession(sql, buildSession({ sound: 'rain' })) });
  await press('Year', 'tab');
  await press(/^March/);
  await press('Monday 8 March, Practised');

  expect(screen.getByLabelText('5 minutes, 07:30, Step 40 · Rain')).toBeOnTheScreen();
});

test('a day without activity says so', async () => {
  await renderApp();
  await press('Year', 'tab');
  await press(/^March/);
  await press('Sunday 7 March');

  expect(screen.getByText('Nothing recorded on this day')).toBeOnTheScreen();
});

test("a day's entry opens in the editor", async () => {
  await renderApp({ seed: seedEntry });
  await press('Year', 'tab');
  await press(/^March/);
  await press('Monday 8 March, Written');
  await press(/A quiet walk/);

  expect(getEditorText()).toBe('A quiet walk before sunrise.');
});

test('an entry written in Auckland keeps its day in Honolulu', async () => {
  const device = createTestDevice('2027-03-08T07:00+13:00');
  moveToTimeZone(device, 'Pacific/Auckland');
  await renderApp({ device });
  await writeEntry('Before the flight');
  moveToTimeZone(device, 'Pacific/Honolulu');
  await relaunchApp(device);
  await press('Year', 'tab');
  await press(/^March/);

  expect(screen.getByLabelText('Monday 8 March, Written')).toBeEnabled();
});
