import { getSkyPhase } from './sky';

test.each([
  ['04:59', 'night'],
  ['05:00', 'dawn'],
  ['07:59', 'dawn'],
  ['08:00', 'day'],
  ['16:59', 'day'],
  ['17:00', 'dusk'],
  ['20:59', 'dusk'],
  ['21:00', 'night'],
])('the sky at %s is %s', (time, expectedPhase) => {
  expect(getSkyPhase(Date.parse(`2027-03-08T${time}`))).toBe(expectedPhase);
});
