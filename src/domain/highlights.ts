import type { StepText } from '../types/course';
import type { Highlight } from '../types/records';

export type TextRange = Pick<Highlight, 'start' | 'end'>;

/** A part of a step's text, with its offsets in the whole. */
export interface Passage extends TextRange {
  text: string;
}

/** One character of a script without spaces, or else a word; each with its closing punctuation. */
const TOKEN_PATTERN =
  /[\u3040-\u30FF\u3400-\u9FFF][、。，？！：；」』”）]*|[^\s\u3040-\u30FF\u3400-\u9FFF]+/g;

/** The text that highlight offsets refer to. */
export function joinStepText({ body, practice }: StepText): string {
  return [...body, ...practice].join('\n');
}

function listMatches(text: string, pattern: RegExp, baseOffset: number): Passage[] {
  return [...text.matchAll(pattern)].map(({ 0: match, index }) => ({
    text: match,
    start: baseOffset + index,
    end: baseOffset + index + match.length,
  }));
}

/** The paragraphs of the reading, then those of the practice. */
export function listParagraphs(step: StepText): Passage[] {
  return listMatches(joinStepText(step), /.+/g, 0);
}

/** The smallest parts to which a highlight can be narrowed. */
export function listTokens(paragraph: Passage): Passage[] {
  return listMatches(paragraph.text, TOKEN_PATTERN, paragraph.start);
}

export function containsRange(outer: TextRange, inner: TextRange): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/** The smallest range that contains both. */
export function joinRanges(first: TextRange, second: TextRange): TextRange {
  return { start: Math.min(first.start, second.start), end: Math.max(first.end, second.end) };
}

export function sliceParagraph(paragraph: Passage, { start, end }: TextRange): string {
  return paragraph.text.slice(start - paragraph.start, end - paragraph.start);
}

/** The occurrence of `quotedText` nearest to the stored offset, or `null` when it is gone. */
export function locateHighlight(
  stepText: string,
  { start, quotedText }: Pick<Highlight, 'start' | 'quotedText'>,
): TextRange | null {
  const [nearestStart] = [
    stepText.lastIndexOf(quotedText, start),
    stepText.indexOf(quotedText, start),
  ]
    .filter((offset) => offset >= 0)
    .sort((first, second) => Math.abs(first - start) - Math.abs(second - start));
  if (nearestStart === undefined) return null;
  return { start: nearestStart, end: nearestStart + quotedText.length };
}

/** Cuts `paragraph` at the ends of `ranges`. Of overlapping ranges, the shortest is on top. */
export function splitParagraph<Range extends TextRange>(
  paragraph: Passage,
  ranges: Range[],
): (Passage & { range?: Range })[] {
  const rangesByLength = [...ranges].sort(
    (first, second) => first.end - first.start - (second.end - second.start),
  );
  const offsets = [...new Set([paragraph, ...ranges].flatMap(({ start, end }) => [start, end]))];
  offsets.sort((first, second) => first - second);
  return offsets.slice(0, -1).map((start, index) => {
    const segment = { start, end: offsets[index + 1] ?? paragraph.end };
    return {
      ...segment,
      text: sliceParagraph(paragraph, segment),
      range: rangesByLength.find((range) => containsRange(range, segment)),
    };
  });
}
