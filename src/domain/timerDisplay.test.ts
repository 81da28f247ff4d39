import { formatDuration } from './timerDisplay';

test.each([
  [7200, 'en', '120:00'],
  [65, 'en', '1:05'],
  [65, 'fa', '۱:۰۵'],
])('%i seconds in %s are formatted as %s', (durationSec, language, expectedText) => {
  expect(formatDuration(durationSec, new Intl.NumberFormat(language).format)).toBe(expectedText);
});
