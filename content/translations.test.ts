import { STEP_LANGUAGES } from '../src/constants/languages';

import { STAGE_LOADERS } from './index';

const SCRIPT_PATTERNS = {
  ru: /\p{Script=Cyrillic}/gu,
  ar: /\p{Script_Extensions=Arabic}/gu,
  hi: /\p{Script=Devanagari}/gu,
  'zh-Hans': /\p{Script=Han}/gu,
  ja: /[\p{Script=Han}\p{Script=Hiragana}\p{Script_Extensions=Katakana}]/gu,
  ko: /\p{Script=Hangul}/gu,
};
const ENGLISH_WORD_PATTERN = /(?<!\p{L})(the|and|your|with|that|which)(?!\p{L})/iu;

const loadStages = (language) => STAGE_LOADERS[language].map((loadStage) => loadStage());

function loadSteps(language) {
  return loadStages(language).flatMap((stage, index) =>
    stage.steps.map((step) => ({
      ...step,
      label: `stage ${index + 1} step ${step.number}`,
      text: [step.title, ...step.body, ...step.practice].join('\n'),
    })),
  );
}

const englishSteps = loadSteps('en');

describe.each(STEP_LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const steps = loadSteps(language);
  const listLabels = (predicate) => steps.filter(predicate).map(({ label }) => label);

  test('has every step, with the paragraph counts of the English text', () => {
    const getShape = ({ label, body, practice }) => `${label}: ${body.length}+${practice.length}`;

    expect(steps.map(getShape)).toEqual(englishSteps.map(getShape));
  });

  test('has 15 distinct stage names', () => {
    expect(new Set(loadStages(language).map(({ name }) => name)).size).toBe(15);
  });

  test('has distinct titles', () => {
    expect(new Set(steps.map(({ title }) => title)).size).toBe(449);
  });

  test('has no title over 48 characters', () => {
    expect(listLabels(({ title }) => [...title].length > 48)).toEqual([]);
  });

  test('has at least 95% of the letters of each step in its own script', () => {
    const scriptPattern = SCRIPT_PATTERNS[language] ?? /\p{Script=Latin}/gu;

    expect(
      listLabels(({ text }) => {
        const letters = text.replace(/\P{L}/gu, '');
        return letters.replace(scriptPattern, '').length > 0.05 * letters.length;
      }),
    ).toEqual([]);
  });

  test('has no English left in it', () => {
    expect(listLabels(({ text }) => ENGLISH_WORD_PATTERN.test(text))).toEqual([]);
  });

  test('has no step under 70% of its median length relative to English', () => {
    const ratios = steps.map(({ text }, index) => text.length / englishSteps[index].text.length);
    const medianRatio = [...ratios].sort((first, second) => first - second)[224];

    expect(listLabels((_step, index) => ratios[index] < 0.7 * medianRatio)).toEqual([]);
  });
});
