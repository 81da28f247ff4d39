import { getAdjacentMonth, listWeeks } from './calendar';

test.each([
  ['Monday', 1, 2],
  ['Sunday', 0, 3],
  ['Saturday', 6, 4],
])(
  'with weeks from %s (%i), Wednesday 1 September is at index %i',
  (_name, firstWeekday, index) => {
    expect(listWeeks('2027-09', firstWeekday)[0].indexOf('2027-09-01')).toBe(index);
  },
);

test.each([
  ['2027-02', 28],
  ['2028-02', 29],
  ['2027-03', 31],
  ['2027-10', 31],
])('%s has %i days', (month, expectedCount) => {
  expect(listWeeks(month, 1).flat().filter(Boolean)).toHaveLength(expectedCount);
});

test('the month before January is in the previous year', () => {
  expect(getAdjacentMonth('2027-01', -1)).toBe('2026-12');
});
