import { MAX_TAG_LENGTH } from '../constants/limits';
import { AppError } from '../utils/errors';

/** The form in which a tag name is stored and shown. */
export function cleanTagName(input: string): string {
  return input.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** The key on which tags are unique. SQLite's NOCASE ignores only ASCII case. */
export function normalizeTagName(input: string): string {
  return cleanTagName(input).toUpperCase().toLowerCase();
}

/** Returns the cleaned name, and throws unless it has 1 to `MAX_TAG_LENGTH` code points. */
export function validateTagName(input: string): string {
  const name = cleanTagName(input);
  const length = [...name].length;
  if (length === 0 || length > MAX_TAG_LENGTH) {
    throw new AppError('invalidTagName', `Tag length ${length} is outside 1-${MAX_TAG_LENGTH}`);
  }
  return name;
}
