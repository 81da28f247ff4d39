import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { openTestDatabase } from '../../test/testDevice';
import { getProgress, saveProgress } from '../database/progress';
import { COURSE_OUTLINE, getStepIndex } from '../domain/course';
import { getLocalDate } from '../domain/localDate';
import { createProgress, getDisplayedStep, isDoneOn } from '../domain/progress';

import { markStepDone, markStepDoneYesterday, undoMarkDone } from './markSteps';

const TIME_ZONES = ['Etc/GMT+12', 'America/Santiago', 'Europe/London', 'Pacific/Kiritimati'];

const historyArbitrary = fc.record({
  startIndex: fc.constantFrom(0, 39, 360, 444),
  dayStartHour: fc.integer({ min: 0, max: 6 }),
  events: fc.array(
    fc.oneof(
      fc.constantFrom({ type: 'mark' }, { type: 'mark' }, { type: 'yesterday' }, { type: 'undo' }),
      fc.record({ type: fc.constant('wait'), hourCount: fc.integer({ min: 1, max: 60 }) }),
      fc.record({ type: fc.constant('travel'), timeZone: fc.constantFrom(...TIME_ZONES) }),
    ),
    { maxLength: 80, size: 'max' },
  ),
});

/** Opens the app after each event, and resolves the displayed step indexes and the stored marks. */
async function replayHistory(sql, { startIndex, dayStartHour, events }) {
  setTimeZone('Europe/London');
  let nowMs = Date.parse('2027-03-20T12:00Z');
  await sql.run('DELETE FROM stepDone');
  await saveProgress(sql, createProgress(COURSE_OUTLINE[startIndex], nowMs));
  const displayedIndexes = [startIndex];

  for (const event of events) {
    if (event.type === 'wait') nowMs += event.hourCount * 3_600_000;
    if (event.type === 'travel') setTimeZone(event.timeZone);
    const today = getLocalDate(nowMs, dayStartHour);
    const progress = await getProgress(sql);
    const step = getDisplayedStep(progress, today);
    displayedIndexes.push(step ? getStepIndex(step) : COURSE_OUTLINE.length);

    if (event.type === 'yesterday') await markStepDoneYesterday(sql, today, randomUUID());
    if (event.type === 'undo') await undoMarkDone(sql, today);
    if (event.type === 'mark' && step && !isDoneOn(progress, today)) {
      // Twice, as a double tap does.
      await markStepDone(sql, step, today, randomUUID());
      await markStepDone(sql, step, today, randomUUID());
    }
  }
  return { displayedIndexes, marks: await sql.getAll('SELECT * FROM stepDone ORDER BY rowid') };
}

async function assertForAllHistories(assertOutcome) {
  const database = await openTestDatabase();
  await fc.assert(
    fc.asyncProperty(historyArbitrary, async (history) =>
      assertOutcome(await database.write((sql) => replayHistory(sql, history)), history),
    ),
    { seed: 365, numRuns: 200 },
  );
}

test('no history skips a displayed step', () =>
  assertForAllHistories(({ displayedIndexes }, { startIndex }) => {
    const distinctIndexes = [...new Set(displayedIndexes)];
    expect(distinctIndexes).toEqual(distinctIndexes.map((_, offset) => startIndex + offset));
  }));

test('no history leaves a gap between the marked steps', () =>
  assertForAllHistories(({ marks }, { startIndex }) => {
    expect(marks.map(getStepIndex)).toEqual(marks.map((_, offset) => startIndex + offset));
  }));

test('no history advances twice on one date', () =>
  assertForAllHistories(({ marks }) => {
    const dates = marks.map(({ date }) => date);
    expect(dates).toEqual([...new Set(dates)].sort());
  }));
