import { addLocalDays, countDaysBetween, getDayStartMs, getLocalDate } from './localDate';

test.each([
  ['2027-03-09T00:00', 0, '2027-03-09'],
  ['2027-03-09T03:59', 4, '2027-03-08'],
  ['2027-03-09T04:00', 4, '2027-03-09'],
  // The clocks go forward at 01:00, so only three hours have passed since midnight.
  ['2027-03-28T04:00', 4, '2027-03-28'],
])('%s with the day starting at %i counts for %s', (time, dayStartHour, expectedDate) => {
  expect(getLocalDate(Date.parse(time), dayStartHour)).toBe(expectedDate);
});

test('the date follows the time zone', () => {
  setTimeZone('Pacific/Honolulu');

  expect(getLocalDate(Date.parse('2027-03-09T05:00Z'), 0)).toBe('2027-03-08');
});

test('a day whose midnight is skipped starts at 01:00', () => {
  setTimeZone('America/Santiago');

  expect(getDayStartMs('2027-09-05', 0)).toBe(Date.parse('2027-09-05T01:00-03:00'));
});

test('adding a day reaches a leap day', () => {
  expect(addLocalDays('2028-02-28', 1)).toBe('2028-02-29');
});

test('a 23-hour day counts as one day', () => {
  expect(countDaysBetween('2027-03-28', '2027-03-29')).toBe(1);
});
