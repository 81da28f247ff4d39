import { lightFormat } from 'date-fns/lightFormat';
import fc from 'fast-check';

import { createFakeReminderScheduler } from '../../test/fakes/reminderScheduler';
import { buildProgress } from '../../test/fixtures/records';
import { MS_PER_DAY, MS_PER_MINUTE } from '../constants/time';
import type { ReminderSettings } from '../types/reminders';

import { addLocalDays, getLocalDate } from './localDate';
import { advanceProgress, getDisplayedStep } from './progress';
import { planReminders, type ReminderPlanInput } from './reminderPlan';
import { DEFAULT_REMINDER_SETTINGS } from './reminderSettings';

function buildInput(time: string, settings: Partial<ReminderSettings>): ReminderPlanInput {
  return {
    settings: { ...DEFAULT_REMINDER_SETTINGS, ...settings },
    progress: buildProgress(),
    dayStartHour: 0,
    nowMs: Date.parse(time),
    practiceEndMs: null,
  };
}

function listHourlyTimes(time: string, settings: Partial<ReminderSettings>) {
  return planReminders(buildInput(time, { hourlyOn: true, ...settings }))
    .filter(({ kind }) => kind === 'hourly')
    .map(({ trigger }) => lightFormat(trigger.timeMs, 'MM-dd HH:mm'));
}

test('the hourly window includes both ends and covers two days', () => {
  expect(listHourlyTimes('2027-03-08T08:30', { hourlyStart: 9, hourlyEnd: 10 })).toEqual([
    '03-08 09:00',
    '03-08 10:00',
    '03-09 09:00',
    '03-09 10:00',
  ]);
});

test('the hourly window may cross midnight', () => {
  expect(listHourlyTimes('2027-03-08T08:30', { hourlyStart: 23, hourlyEnd: 0 })).toEqual([
    '03-08 23:00',
    '03-09 00:00',
    '03-09 23:00',
    '03-10 00:00',
  ]);
});

test('an hourly reminder on the minute of the morning reminder is dropped', () => {
  const settings = { morningOn: true, hourlyStart: 7, hourlyEnd: 8 };

  expect(listHourlyTimes('2027-03-08T06:30', settings)).toEqual(['03-08 08:00', '03-09 08:00']);
});

test('an hourly reminder less than five seconds ahead is not planned', () => {
  expect(listHourlyTimes('2027-03-08T08:59:57', { hourlyStart: 9, hourlyEnd: 9 })).toEqual([
    '03-09 09:00',
  ]);
});

test('the hour that daylight saving skips adds no duplicate', () => {
  expect(listHourlyTimes('2027-03-27T23:30', { hourlyStart: 1, hourlyEnd: 2 })).toEqual([
    '03-28 02:00',
    '03-29 01:00',
    '03-29 02:00',
  ]);
});

describe('with every reminder on, for any time, day start, mark and practice', () => {
  const inputArbitrary = fc
    .record({
      minuteOffset: fc.nat(365 * 24 * 60),
      dayStartHour: fc.nat(6),
      doneDayOffset: fc.integer({ min: -1, max: 2 }),
      practiceMinutes: fc.option(fc.nat(120)),
      eveningTime: fc.constantFrom('00:30', '01:30', '21:15'),
    })
    .map(({ minuteOffset, dayStartHour, doneDayOffset, practiceMinutes, eveningTime }) => {
      const nowMs = Date.parse('2027-01-01T00:00Z') + minuteOffset * MS_PER_MINUTE;
      const doneDate = addLocalDays(getLocalDate(nowMs, dayStartHour), doneDayOffset);
      return {
        settings: {
          ...DEFAULT_REMINDER_SETTINGS,
          morningOn: true,
          eveningOn: true,
          eveningTime,
          hourlyOn: true,
          hourlyStart: 0,
          hourlyEnd: 23,
        },
        progress: advanceProgress(buildProgress(), doneDate),
        dayStartHour,
        nowMs,
        practiceEndMs: practiceMinutes === null ? null : nowMs + practiceMinutes * MS_PER_MINUTE,
      };
    });

  /** What the device delivers in the 13 days after `input` is planned. */
  async function simulateDeliveries(input: ReminderPlanInput) {
    let nowMs = input.nowMs;
    const scheduler = createFakeReminderScheduler({ getNowMs: () => nowMs });
    await scheduler.schedule(planReminders(input));
    nowMs += 13 * MS_PER_DAY;
    return scheduler.getDeliveredItems();
  }

  test('the plan leaves 7 of 64 requests for the timer', () => {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        expect(planReminders(input).length).toBeLessThanOrEqual(57);
      }),
    );
  });

  test('each delivery carries the step that is displayed at its time', async () => {
    await fc.assert(
      fc.asyncProperty(inputArbitrary, async (input) => {
        const deliveries = await simulateDeliveries(input);
        const expectedSteps = deliveries.map(({ timeMs }) =>
          getDisplayedStep(input.progress, getLocalDate(timeMs, input.dayStartHour)),
        );
        expect(deliveries.map(({ step }) => step)).toEqual(expectedSteps);
      }),
    );
  });

  test('the first delivery comes after the practice', async () => {
    await fc.assert(
      fc.asyncProperty(inputArbitrary, async (input) => {
        const [firstDelivery] = await simulateDeliveries(input);
        expect(firstDelivery.timeMs).toBeGreaterThan(input.practiceEndMs ?? input.nowMs);
      }),
    );
  });
});
