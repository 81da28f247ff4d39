import { lightFormat } from 'date-fns/lightFormat';

import { buildProgress } from '../../test/fixtures/records';

import { advanceProgress } from './progress';
import { planWidgetStates } from './widgetTimeline';

function planStates(time: string, doneDate: string) {
  const progress = advanceProgress(buildProgress(), doneDate);
  const input = { progress, practisedSec: 300, dayStartHour: 0, nowMs: Date.parse(time) };
  return planWidgetStates(input).map(({ startMs, step, practisedSec, skyPhase }) => [
    lightFormat(startMs, 'MM-dd HH:mm'),
    step?.number,
    practisedSec,
    skyPhase,
  ]);
}

test('the timeline has one state for each change and ends in daylight', () => {
  expect(planStates('2027-03-08T20:10', '2027-03-08')).toEqual([
    ['03-08 20:10', 40, 300, 'dusk'],
    ['03-08 21:00', 40, 300, 'night'],
    ['03-09 00:00', 41, 0, 'night'],
    ['03-09 05:00', 41, 0, 'dawn'],
    ['03-09 08:00', 41, 0, 'day'],
    ['03-09 17:00', 41, 0, 'dusk'],
    ['03-09 21:00', 41, 0, 'night'],
    ['03-10 03:00', 41, 0, 'day'],
  ]);
});

test('the timeline reaches the next step when travel put the mark two dates ahead', () => {
  expect(planStates('2027-03-08T00:10', '2027-03-10').at(-1)).toEqual([
    '03-11 00:00',
    41,
    0,
    'day',
  ]);
});
