import { MAX_QUERY_LENGTH } from '../constants/limits';
import { AppError } from '../utils/errors';
import { toAsciiDigits } from '../utils/numbers';

/** Other marks stay: Hindi vowels, Thai tones and kana voicing distinguish words. */
const IGNORED_CHARACTER_RANGES = {
  latinGreekCyrillicAccents: '\\u0300-\\u036F',
  hebrewPoints: '\\u0591-\\u05BD\\u05BF\\u05C1\\u05C2\\u05C4\\u05C5\\u05C7',
  arabicVowelsAndTatweel: '\\u064B-\\u065F\\u0670\\u0640',
  nuktas: '\\u093C\\u09BC',
  invisibleCharacters: '\\u0000\\u001F\\u00AD\\u200B-\\u200F\\u202A-\\u202E\\u2060-\\u2069\\uFEFF',
  variationSelectors: '\\uFE00-\\uFE0F',
  skinTones: '\\u{1F3FB}-\\u{1F3FF}',
  apostrophes: "'‘’ʼ",
};
const IGNORED_PATTERN = new RegExp(`[${Object.values(IGNORED_CHARACTER_RANGES).join('')}]`, 'gu');

/** Letters that have no Unicode decomposition to the form that people type for them. */
const FOLDED_LETTERS: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  // Persian ye, alef maqsura and Persian kaf.
  '\u06CC': '\u064A',
  '\u0649': '\u064A',
  '\u06A9': '\u0643',
};
const FOLDED_PATTERN = new RegExp(`[${Object.keys(FOLDED_LETTERS).join('')}]`, 'g');

/** Printable ASCII except the apostrophe, and Han: normalization changes at most their case. */
const CASE_ONLY_PATTERN = /^[ -&(-~\u4E00-\u9FFF]*$/;

const TERM_SEPARATOR_PATTERN = /[\s\p{P}]+/u;
const ARABIC_ARTICLE_PATTERN = /^\u0627\u0644(?=.{3})/;

/**
 * The form in which text and queries are compared: without case, accents or optional marks.
 * A change to its results needs a new `SEARCH_INDEX_VERSION`.
 */
export function normalizeSearchText(text: string): string {
  // A snippet normalizes each word, and each character of a matching word.
  if (CASE_ONLY_PATTERN.test(text)) return text.toLowerCase();
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(FOLDED_PATTERN, (letter) => FOLDED_LETTERS[letter] ?? letter);
  // NFC restores the Hangul syllables that NFKD split.
  return toAsciiDigits(foldedText).normalize('NFC');
}

/** The normalized terms of `query`. A text matches when it contains every one as a substring. */
export function parseSearchQuery(query: string): string[] {
  if (query.length > MAX_QUERY_LENGTH) {
    throw new AppError('queryTooLong', `Query length ${query.length} exceeds ${MAX_QUERY_LENGTH}`);
  }
  const terms = normalizeSearchText(query)
    .split(TERM_SEPARATOR_PATTERN)
    .filter((term) => term !== '')
    .map((term) => term.replace(ARABIC_ARTICLE_PATTERN, ''));
  return [...new Set(terms)];
}
