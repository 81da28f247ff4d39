import { format } from 'node:util';

// Hermes lacks these constructors, so no test may rely on them.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}

const warnings = [];
console.error = console.warn = (...values) => warnings.push(format(...values));

beforeEach(() => setTimeZone('Europe/London'));

afterEach(() => {
  const messages = warnings.splice(0);
  if (messages.length > 0) throw new Error(`The test logged a warning:\n${messages[0]}`);
});
