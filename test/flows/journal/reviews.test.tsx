import { screen } from '@testing-library/react-native';

import { savePracticeSession } from '../../../src/database/practiceSessions';
import { buildSession, seedEntry } from '../../fixtures/records';
import { renderApp } from '../../renderApp';
import { press } from '../../userActions';

async function seed(sql) {
  for (const fields of [
    { stepNumber: 1, localDate: '2027-03-01' },
    { stepNumber: 1, localDate: '2027-03-01', actualSec: 420 },
    { stepNumber: 1, localDate: '2025-01-01', cycleNumber: 1 },
    { stepNumber: 6, localDate: '2027-03-07' },
  ]) {
    await savePracticeSession(sql, buildSession({ cycleNumber: 2, ...fields }));
  }
  for (const [text, fields] of Object.entries({
    linked: { stepNumber: 1, localDate: '2027-03-01' },
    unlinked: { localDate: '2027-03-03' },
    'before the week': { localDate: '2027-02-28' },
    'earlier cycle': { stepNumber: 1, cycleNumber: 1 },
    deleted: { stepNumber: 1, deletedAt: Date.parse('2027-03-08') },
  })) {
    await seedEntry(sql, { cycleNumber: 2, bodyHtml: `<p>Entry: ${text}</p>`, ...fields });
  }
}

const renderReview = (currentNumber, lockOn = false) =>
  renderApp({ progress: { currentNumber, cycleNumber: 2 }, seed, lockOn });

const listEntryTexts = () => screen.queryAllByText(/^Entry: /).map((text) => text.props.children);

test("a review shows each step's minutes and entry count from this cycle", async () => {
  await renderReview(7);

  expect(
    screen.getByLabelText('Step 1, Let the ground take your weight, 12 minutes · 2 entries'),
  ).toBeOnTheScreen();
});

test("a review lists its steps' entries and the unlinked entries of its days", async () => {
  await renderReview(7);

  expect(listEntryTexts()).toEqual(['Entry: linked', 'Entry: unlinked']);
});

test('a covered step opens in the reader', async () => {
  await renderReview(7);
  await press(/^Step 1, Let the ground/);

  expect(screen.getByText(/^A woman gets on a bus/)).toBeOnTheScreen();
});

test('a locked review shows its entries only after unlocking', async () => {
  await renderReview(7, true);
  expect(listEntryTexts()).toEqual([]);
  await press('Unlock to see what you wrote');

  expect(listEntryTexts()).toEqual(['Entry: linked', 'Entry: unlinked']);
});

test("a stage's review is grouped by week", async () => {
  await renderReview(28);
  await press('Steps 1–7, 17 minutes · 2 entries');

  expect(listEntryTexts()).toEqual(['Entry: linked', 'Entry: unlinked']);
});

test("the year's review is grouped by stage", async () => {
  await renderReview(365);

  expect(screen.getByLabelText('Valley Meadow, 17 minutes · 2 entries')).toBeOnTheScreen();
});
