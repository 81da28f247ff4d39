import type { Series, StepOutline, StepText } from '../src/types/course';

import courseJson from './course.json';
import { STAGE_LOADERS } from './index';

interface EnglishStep extends StepText {
  stageNumber: number;
}

const outlines = courseJson as StepOutline[];
const stages = (STAGE_LOADERS.en ?? []).map((loadStage) => loadStage());
const steps: EnglishStep[] = stages.flatMap((stage, index) =>
  stage.steps.map((step) => ({ ...step, stageNumber: index + 1 })),
);

const TWO_PERCENT_OF_STEPS = Math.floor(steps.length * 0.02);
const FIVE_PERCENT_OF_STEPS = Math.floor(steps.length * 0.05);

/** An apostrophe or a hyphen between letters does not end a word. */
const WORD_PATTERN = /[\p{L}\p{N}]+(?:[’-][\p{L}\p{N}]+)*/gu;
const SENTENCE_BOUNDARY_PATTERN = /(?<=[.?!]”?)\s+/;
const GLOSSARY_TERM_PATTERN = /\b(resting point|quiet mind|hint|four checks|trial|direction)\b/i;
const SAFETY_ADVICE_PATTERN =
  /\b(doctor|counsellor|professional|emergency|crisis|urgent|driving|machinery)\b/i;

/** Step numbers restart in the continuation, so a label includes the stage. */
function getLabel(step: { stageNumber: number; number: number }): string {
  return `stage ${step.stageNumber} step ${step.number}`;
}

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function getStepNumbers(series: Series): number[] {
  return outlines.filter((outline) => outline.series === series).map((outline) => outline.number);
}

function getReviews(): StepOutline[] {
  return outlines.filter((outline) => outline.reviewFrom !== undefined);
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}

function countWords(paragraphs: string[]): number {
  return splitWords(paragraphs.join(' ')).length;
}

function getFullText(step: EnglishStep): string {
  return [step.title, ...step.body, ...step.practice].join('\n');
}

function getSentences(step: EnglishStep): string[] {
  return [...step.body, ...step.practice].flatMap((paragraph) =>
    paragraph.split(SENTENCE_BOUNDARY_PATTERN),
  );
}

function getSixWordPhrases(sentence: string): string[] {
  const words = splitWords(sentence);
  const phrases: string[] = [];
  for (let startIndex = 0; startIndex + 6 <= words.length; startIndex++) {
    phrases.push(words.slice(startIndex, startIndex + 6).join(' '));
  }
  return phrases;
}

function getThreeWordOpening(paragraphs: string[]): string {
  return splitWords(paragraphs.join(' ')).slice(0, 3).join(' ');
}

function isGlossaryOrSafetySentence(sentence: string): boolean {
  return GLOSSARY_TERM_PATTERN.test(sentence) || SAFETY_ADVICE_PATTERN.test(sentence);
}

/** Returns "label: value" for each step whose value is outside the inclusive range. */
function findOutOfRange(
  getValue: (step: EnglishStep) => number,
  range: { min: number; max: number },
): string[] {
  return steps
    .filter((step) => getValue(step) < range.min || getValue(step) > range.max)
    .map((step) => `${getLabel(step)}: ${getValue(step)}`);
}

/** Returns "text: labels" for each text that occurs in more than `maxStepCount` steps. */
function findRepeats(getTexts: (step: EnglishStep) => string[], maxStepCount: number): string[] {
  const labelsByText = new Map<string, string[]>();
  for (const step of steps) {
    for (const text of new Set(getTexts(step))) {
      labelsByText.set(text, [...(labelsByText.get(text) ?? []), getLabel(step)]);
    }
  }
  return [...labelsByText]
    .filter(([, labels]) => labels.length > maxStepCount)
    .map(([text, labels]) => `${text}: ${labels.join(', ')}`);
}

describe('numbering', () => {
  it('numbers the main series from 1 to 365', () => {
    expect(getStepNumbers('main')).toEqual(createRange(1, 365));
  });

  it('numbers the continuation from 1 to 84', () => {
    expect(getStepNumbers('continuation')).toEqual(createRange(1, 84));
  });

  it('has one text for each row of course.json, in the same stage and order', () => {
    expect(steps.map(getLabel)).toEqual(outlines.map(getLabel));
  });
});

describe('reviews', () => {
  it('makes every seventh step a review', () => {
    const missingReviews = outlines.filter(
      (outline) => outline.number % 7 === 0 && outline.reviewFrom === undefined,
    );

    expect(missingReviews.map(getLabel)).toEqual([]);
  });

  it('has step 365 as the only other review', () => {
    const otherReviews = getReviews().filter((review) => review.number % 7 !== 0);

    expect(otherReviews.map(getLabel)).toEqual(['stage 12 step 365']);
  });

  it('ends each range at the step before the review', () => {
    const invalidReviews = getReviews().filter((review) => review.reviewTo !== review.number - 1);

    expect(invalidReviews.map(getLabel)).toEqual([]);
  });

  it('starts each range six steps back, unless it covers a stage or the year', () => {
    const longReviews = getReviews().filter((review) => review.reviewFrom !== review.number - 6);

    expect(longReviews.map((review) => `${getLabel(review)} from ${review.reviewFrom}`)).toEqual([
      'stage 1 step 28 from 1',
      'stage 2 step 56 from 29',
      'stage 3 step 91 from 57',
      'stage 4 step 119 from 92',
      'stage 5 step 154 from 120',
      'stage 6 step 182 from 155',
      'stage 7 step 217 from 183',
      'stage 8 step 245 from 218',
      'stage 9 step 273 from 246',
      'stage 10 step 301 from 274',
      'stage 11 step 336 from 302',
      'stage 12 step 364 from 337',
      'stage 12 step 365 from 1',
      'stage 13 step 28 from 1',
      'stage 14 step 56 from 29',
      'stage 15 step 84 from 57',
    ]);
  });
});

describe('lengths', () => {
  it('keeps each title between 1 and 48 characters', () => {
    expect(findOutOfRange((step) => step.title.length, { min: 1, max: 48 })).toEqual([]);
  });

  it('keeps each reading between 130 and 220 words', () => {
    expect(findOutOfRange((step) => countWords(step.body), { min: 130, max: 220 })).toEqual([]);
  });

  it('keeps each reading between 2 and 4 paragraphs', () => {
    expect(findOutOfRange((step) => step.body.length, { min: 2, max: 4 })).toEqual([]);
  });

  it('keeps each practice between 50 and 110 words', () => {
    expect(findOutOfRange((step) => countWords(step.practice), { min: 50, max: 110 })).toEqual([]);
  });
});

describe('repetition', () => {
  it('gives each step a distinct title', () => {
    expect(findRepeats((step) => [splitWords(step.title).join(' ')], 1)).toEqual([]);
  });

  it('uses no sentence of eight or more words in more than three steps', () => {
    const getLongSentences = (step: EnglishStep) =>
      getSentences(step)
        .map(splitWords)
        .filter((words) => words.length >= 8)
        .map((words) => words.join(' '));

    expect(findRepeats(getLongSentences, 3)).toEqual([]);
  });

  it('uses no six-word phrase in more than 2% of steps, outside glossary and safety text', () => {
    const getPhrases = (step: EnglishStep) =>
      getSentences(step)
        .filter((sentence) => !isGlossaryOrSafetySentence(sentence))
        .flatMap(getSixWordPhrases);

    expect(findRepeats(getPhrases, TWO_PERCENT_OF_STEPS)).toEqual([]);
  });

  it('uses no six-word phrase in more than 5% of steps, including glossary and safety text', () => {
    const getPhrases = (step: EnglishStep) => getSentences(step).flatMap(getSixWordPhrases);

    expect(findRepeats(getPhrases, FIVE_PERCENT_OF_STEPS)).toEqual([]);
  });

  it('starts no more than 2% of readings with the same three words', () => {
    const getOpenings = (step: EnglishStep) => [getThreeWordOpening(step.body)];

    expect(findRepeats(getOpenings, TWO_PERCENT_OF_STEPS)).toEqual([]);
  });

  it('starts no more than 5% of practices with the same three words', () => {
    const getOpenings = (step: EnglishStep) => [getThreeWordOpening(step.practice)];

    expect(findRepeats(getOpenings, FIVE_PERCENT_OF_STEPS)).toEqual([]);
  });
});

describe('style', () => {
  it.each([
    ['resting point', 11],
    ['quiet mind', 99],
    ['hint', 109],
    ['hint record', 111],
    ['four checks', 134],
    ['trial', 138],
    ['direction', 302],
  ])('first uses the glossary term "%s" in step %i', (term, expectedNumber) => {
    const termPattern = new RegExp(`\\b${term}\\b`, 'i');

    const firstStep = steps.find((step) => termPattern.test(getFullText(step)));

    expect(firstStep?.number).toBe(expectedNumber);
  });

  it('uses no em dash or straight quotation mark', () => {
    const invalidSteps = steps.filter((step) => /[—"']/.test(getFullText(step)));

    expect(invalidSteps.map(getLabel)).toEqual([]);
  });
});
