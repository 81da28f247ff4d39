/** The zero of the Arabic, Persian, Devanagari, Bengali, Tamil, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0be6, 0x0e50, 0xff10];

const ASCII_DIGITS = new Map(
  ZERO_CODE_POINTS.flatMap((zero) =>
    Array.from({ length: 10 }, (_, digit) => [String.fromCharCode(zero + digit), String(digit)]),
  ) as [string, string][],
);
const NON_ASCII_DIGIT_PATTERN = new RegExp(`[${[...ASCII_DIGITS.keys()].join('')}]`, 'g');

export function toAsciiDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT_PATTERN, (digit) => ASCII_DIGITS.get(digit) ?? digit);
}

/** Parses a number field, and returns `null` unless `text` is a non-negative integer. */
export function parseInteger(text: string): number | null {
  const digits = toAsciiDigits(text.trim());
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
