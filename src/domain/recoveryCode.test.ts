import fc from 'fast-check';

import { formatRecoveryCode, parseRecoveryCode } from './recoveryCode';

const KEY = '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f';
const CODE = '000G-40R4-0M30-E209-185G-R38E-1W81-24GK-2GAH-C5RR-34D1-P70X-3RFG';

test('formats a key as 13 groups of 4 characters', () => {
  expect(formatRecoveryCode(KEY)).toBe(CODE);
});

test.each([
  ['lower case', CODE.toLowerCase()],
  ['no separators', CODE.replaceAll('-', '')],
  ['spaces and line breaks', ` ${CODE.replaceAll('-', ' \n')} `],
  ['en dashes', CODE.replaceAll('-', '–')],
  ['O for 0 and l for 1', CODE.replaceAll('0', 'O').replaceAll('1', 'l')],
  ['full-width letters and Arabic digits', CODE.replaceAll('G', 'Ｇ').replaceAll('4', '٤')],
])('accepts a code with %s', (_description, input) => {
  expect(parseRecoveryCode(input)).toBe(KEY);
});

test.each([
  ['no characters', ''],
  ['a missing character', CODE.slice(1)],
  ['an extra character', `A${CODE}`],
  ['a character outside the alphabet', CODE.replace('M', 'U')],
  ['non-zero padding bits', CODE.replace(/G$/, 'H')],
])('rejects a code with %s', (_description, input) => {
  expect(() => parseRecoveryCode(input)).toThrow('input is not a 256-bit key');
});

test('every key survives formatting and parsing', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9a-f]{64}$/), (key) => {
      expect(parseRecoveryCode(formatRecoveryCode(key))).toBe(key);
    }),
  );
});

test('any input gives a key or an invalidRecoveryCode error', () => {
  const anyText = fc.string({ unit: 'binary', maxLength: 80 });
  const character = fc.oneof(
    fc.string({ maxLength: 1 }),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  const mistypedCode = fc
    .tuple(fc.nat(CODE.length), character)
    .map(([index, replacement]) => CODE.slice(0, index) + replacement + CODE.slice(index + 1));

  function getOutcome(input: string) {
    try {
      return parseRecoveryCode(input);
    } catch (error) {
      return error.code;
    }
  }

  fc.assert(
    fc.property(fc.oneof(anyText, mistypedCode), (input) => {
      expect(getOutcome(input)).toMatch(/^([0-9a-f]{64}|invalidRecoveryCode)$/);
    }),
    { seed: 12, numRuns: 2000 },
  );
});
