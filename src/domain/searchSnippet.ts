import { normalizeSearchText } from './searchText';

const SNIPPET_LENGTH = 160;
const LEADING_CONTEXT_LENGTH = 32;

/** A word, or a clause in scripts without spaces. Normalization removes its apostrophes. */
const WORD_PATTERN = /(?:[^\s\p{P}]|['‘’])+/gu;
/** About a line of text that ends with a whole word. */
const CHUNK_PATTERN = new RegExp(`.{1,80}(?:${WORD_PATTERN.source})?`, WORD_PATTERN.flags);
/** A base character with its marks and skin tone. */
const CLUSTER_PATTERN = /.[\p{M}\u{1F3FB}-\u{1F3FF}\uFF9E\uFF9F]*/gu;

export interface SnippetPart {
  text: string;
  isMatch: boolean;
}

/** Normalizes `word` cluster by cluster, which tells which original clusters each term covers. */
function markWord(word: string, terms: string[]): SnippetPart[] {
  const clusters = word.match(CLUSTER_PATTERN) ?? [];
  const normalizedClusters = clusters.map(normalizeSearchText);
  const normalizedWord = normalizedClusters.join('');
  const isMatchByOffset = new Array<boolean>(normalizedWord.length).fill(false);
  for (const term of terms) {
    let offset = normalizedWord.indexOf(term);
    for (; offset >= 0; offset = normalizedWord.indexOf(term, offset + 1)) {
      isMatchByOffset.fill(true, offset, offset + term.length);
    }
  }
  let endOffset = 0;
  return clusters.map((text, index) => {
    const startOffset = endOffset;
    endOffset += normalizedClusters[index]?.length ?? 0;
    // A cluster that normalization removes, such as an apostrophe, matches only inside a match.
    const isMatch =
      startOffset === endOffset
        ? Boolean(isMatchByOffset[startOffset - 1] && isMatchByOffset[endOffset])
        : isMatchByOffset.slice(startOffset, endOffset).includes(true);
    return { text, isMatch };
  });
}

export function containsAnyTerm(text: string, terms: string[]): boolean {
  const normalizedText = normalizeSearchText(text);
  return terms.some((term) => normalizedText.includes(term));
}

/** Lazy, so that a caller can stop at the first match. Parts may be empty. */
function* splitIntoParts(text: string, terms: string[]): Generator<SnippetPart> {
  let offset = 0;
  for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
    if (!containsAnyTerm(word, terms)) continue;
    yield { text: text.slice(offset, index), isMatch: false };
    yield* markWord(word, terms);
    offset = index + word.length;
  }
  yield { text: text.slice(offset), isMatch: false };
}

/** Splits `text` into alternating parts that do and do not match one of `terms`. */
export function markMatches(text: string, terms: string[]): SnippetPart[] {
  const parts: SnippetPart[] = [];
  for (const part of splitIntoParts(text, terms)) {
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === part.isMatch) lastPart.text += part.text;
    else if (part.text !== '') parts.push(part);
  }
  return parts;
}

/** Skips chunks without a match, which is much faster than marking the whole text. */
function findFirstMatchOffset(text: string, terms: string[]): number {
  for (const { 0: chunk, index } of text.matchAll(CHUNK_PATTERN)) {
    if (!containsAnyTerm(chunk, terms)) continue;
    let offset = index;
    for (const part of splitIntoParts(chunk, terms)) {
      if (part.isMatch) return offset;
      offset += part.text.length;
    }
  }
  return 0;
}

/** The end of `text`: whole words, or half as many clusters in a script without spaces. */
function getLeadingContext(text: string): string {
  const tail = text.slice(-LEADING_CONTEXT_LENGTH);
  if (tail === text) return text;
  const spaceIndex = tail.indexOf(' ');
  if (spaceIndex >= 0) return `…${tail.slice(spaceIndex + 1)}`;
  const clusters = tail.match(CLUSTER_PATTERN) ?? [];
  return `…${clusters.slice(Math.ceil(clusters.length / 2)).join('')}`;
}

/** The original text around its first match, or its start when no term is in it. */
export function buildSnippet(text: string, terms: string[]): SnippetPart[] {
  const line = text.replace(/\s{2,}|[^\S ]/g, ' ');
  const matchOffset = findFirstMatchOffset(line, terms);
  const leadingContext = getLeadingContext(line.slice(0, matchOffset));
  return markMatches(leadingContext + line.slice(matchOffset, matchOffset + SNIPPET_LENGTH), terms);
}
