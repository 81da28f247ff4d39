/** The recovery code is the database key in Crockford base32: 13 groups of 4 characters. */
import { base32crockford, hex } from '@scure/base';

import { AppError } from '../utils/errors';
import { toAsciiDigits } from '../utils/numbers';

/** White space, hyphens, the dashes that keyboards substitute for them, and direction marks. */
const SEPARATOR_PATTERN = /[\s\-\u200b-\u2015\u2212]/g;

/** The last character holds one bit of the key and four zero bits. O is read as 0. */
const CODE_PATTERN = /^[0-9A-TV-Z]{51}[0OG]$/;

export function formatRecoveryCode(key: string): string {
  return base32crockford.encode(hex.decode(key)).replace(/.{4}(?!$)/g, '$&-');
}

/** Returns the key in hexadecimal. Ignores letter case and separators. */
export function parseRecoveryCode(input: string): string {
  const code = toAsciiDigits(input.normalize('NFKC')).replace(SEPARATOR_PATTERN, '').toUpperCase();
  if (!CODE_PATTERN.test(code)) {
    throw new AppError('invalidRecoveryCode', 'input is not a 256-bit key in Crockford base32');
  }
  return hex.encode(base32crockford.decode(code));
}
