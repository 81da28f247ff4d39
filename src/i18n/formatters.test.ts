import { createFormatters } from './formatters';

test.each([
  ['GB', 'Thursday 16 September'],
  ['US', 'Thursday, September 16'],
])('an English date in region %s is %s', (regionCode, expectedText) => {
  const { formatDate } = createFormatters('en', { regionCode, uses24HourClock: true });

  expect(formatDate('2027-09-16', 'weekdayDate')).toBe(expectedText);
});

test.each([
  [true, /^21:05$/],
  [false, /^9:05\spm$/],
])('with uses24HourClock %s a time matches %s', (uses24HourClock, expectedPattern) => {
  const { formatTimeOfDay } = createFormatters('en', { regionCode: 'GB', uses24HourClock });

  expect(formatTimeOfDay(21, 5)).toMatch(expectedPattern);
});

test('Persian dates use the Gregorian calendar', () => {
  const { formatDate } = createFormatters('fa', { regionCode: 'IR', uses24HourClock: true });

  expect(formatDate('2027-09-16', 'year')).toBe('۲۰۲۷');
});

test.each(['DateTimeFormat', 'NumberFormat'] as const)(
  'every %s uses the lookup matcher',
  (constructorName) => {
    const constructorSpy = jest.spyOn(Intl, constructorName);
    const { formatDate } = createFormatters('de', { regionCode: 'US', uses24HourClock: true });
    formatDate('2027-09-16', 'full');
    const matchers = constructorSpy.mock.calls.map(([, options]) => options?.localeMatcher);
    constructorSpy.mockRestore();

    expect(new Set(matchers)).toEqual(new Set(['lookup']));
  },
);
