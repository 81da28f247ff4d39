import { screen } from '@testing-library/react-native';

import { savePracticeSession } from '../../../src/database/practiceSessions';
import { insertStepDone } from '../../../src/database/stepsDone';
import { buildSession, seedEntry } from '../../fixtures/records';
import { renderApp } from '../../renderApp';
import { readTable } from '../../testDevice';
import { pickDateTime, press } from '../../userActions';

async function openDay(dayName) {
  await press('Year', 'tab');
  await press(/^March/);
  await press(dayName);
}

async function openSession(settings = {}) {
  const seed = (sql) => savePracticeSession(sql, buildSession({ actualSec: 325 }));
  const { device } = await renderApp({ seed, settings });
  await openDay('Monday 8 March, Practised');
  await press(/^5 minutes, 07:30/);
  return device;
}

describe('after adding 20 minutes for yesterday', () => {
  beforeEach(async () => {
    await renderApp();
    await openDay('Sunday 7 March');
    await press('Add a practice');
    await press('20 minutes', 'radio');
    await press('Save');
    await press('Close');
  });

  test('yesterday has a dot', () => {
    expect(screen.getByLabelText('Sunday 7 March, Practised')).toBeOnTheScreen();
  });

  test("today's ring is still empty", async () => {
    await press('Back');
    await press('Today', 'tab');

    expect(screen.getByLabelText('0 of 15 minutes today')).toBeOnTheScreen();
  });
});

test('a session added for a day without a mark is for the step that was marked next', async () => {
  const seed = (sql) =>
    insertStepDone(sql, {
      id: 'mark',
      series: 'main',
      number: 34,
      cycleNumber: 1,
      date: '2027-03-02',
    });
  const { device } = await renderApp({ seed });
  await openDay('Monday 1 March');
  await press('Add a practice');
  await press('Save');

  expect(await readTable(device, 'practiceSession')).toMatchObject([{ stepNumber: 34 }]);
});

test("a session's minutes can be changed", async () => {
  const device = await openSession();
  await press('Increase');
  await press('Save');

  expect(await readTable(device, 'practiceSession')).toMatchObject([{ actualSec: 360 }]);
});

test('a start time before the day start hour keeps the date and the measured seconds', async () => {
  const device = await openSession({ dayStartHour: 4 });
  await press(/^Started at/);
  await pickDateTime('2027-03-08T00:30');
  await press('Save');

  expect(await readTable(device, 'practiceSession')).toMatchObject([
    { startedAt: Date.parse('2027-03-09T00:30'), localDate: '2027-03-08', actualSec: 325 },
  ]);
});

test('a session is deleted after confirmation', async () => {
  const device = await openSession();
  await press('Delete');
  expect(await readTable(device, 'practiceSession')).toHaveLength(1);
  await press('Delete');

  expect(await readTable(device, 'practiceSession')).toEqual([]);
});

test("the calendar's today follows the day start hour", async () => {
  await renderApp({ time: '2027-03-09T00:30', settings: { dayStartHour: 4 } });
  await press('Year', 'tab');
  await press(/^March/);

  expect(screen.getByLabelText('Tuesday 9 March')).toBeDisabled();
});

test('no session can be added for a future day that has an entry', async () => {
  await renderApp({ seed: (sql) => seedEntry(sql, { localDate: '2027-03-20' }) });
  await openDay('Saturday 20 March, Written');

  expect(screen.queryByRole('button', { name: 'Add a practice' })).not.toBeOnTheScreen();
});
