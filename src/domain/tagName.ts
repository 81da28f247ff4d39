import { MAX_TAG_LENGTH } from '../constants/limits';
import { AppError } from '../utils/errors';

const MAX_SUGGESTION_COUNT = 30;

/** The form in which a tag name is stored and shown. */
export function cleanTagName(input: string): string {
  return input.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** The key on which tags are unique. SQLite's NOCASE ignores only ASCII case. */
export function normalizeTagName(input: string): string {
  return cleanTagName(input).toUpperCase().toLowerCase();
}

/** The number of code points in the cleaned name. */
export function getTagNameLength(input: string): number {
  return [...cleanTagName(input)].length;
}

export function isValidTagName(input: string): boolean {
  const length = getTagNameLength(input);
  return length > 0 && length <= MAX_TAG_LENGTH;
}

/** Returns the cleaned name, and throws unless it has 1 to `MAX_TAG_LENGTH` code points. */
export function validateTagName(input: string): string {
  if (!isValidTagName(input)) {
    const length = getTagNameLength(input);
    throw new AppError('invalidTagName', `Tag length ${length} is outside 1-${MAX_TAG_LENGTH}`);
  }
  return cleanTagName(input);
}

export function isSameTagName(first: string, second: string): boolean {
  return normalizeTagName(first) === normalizeTagName(second);
}

export function includesTagName(names: string[], name: string): boolean {
  return names.some((candidate) => isSameTagName(candidate, name));
}

/** The first tags whose name contains `query`: an exact match, then the others in their order. */
export function suggestTags<Tag extends { name: string }>(tags: Tag[], query: string): Tag[] {
  const normalizedQuery = normalizeTagName(query);
  const matches: Tag[] = [];
  for (const tag of tags) {
    const normalizedName = normalizeTagName(tag.name);
    if (normalizedName === normalizedQuery) matches.unshift(tag);
    else if (normalizedName.includes(normalizedQuery)) matches.push(tag);
  }
  return matches.slice(0, MAX_SUGGESTION_COUNT);
}
