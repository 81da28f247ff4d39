import type { StepLanguage } from '../constants/languages';
import { COURSE_OUTLINE } from '../domain/course';
import { joinStepText } from '../domain/highlights';
import { normalizeSearchText } from '../domain/searchText';
import type { Step } from '../types/course';

import { getStep } from './steps';

interface SearchableStep {
  step: Step;
  title: string;
  text: string;
}

/** Loads and normalizes the first `stageCount` stages. */
export function listSearchableSteps(language: StepLanguage, stageCount: number): SearchableStep[] {
  return COURSE_OUTLINE.filter(({ stageNumber }) => stageNumber <= stageCount).map((outline) => {
    const step = getStep(outline, language);
    const title = normalizeSearchText(step.title);
    return { step, title, text: `${title}\n${normalizeSearchText(joinStepText(step))}` };
  });
}

/** Steps with that number, then steps with every term in the title, then in the whole text. */
export function findSteps(searchableSteps: SearchableStep[], terms: string[]): Step[] {
  if (terms.length === 0) return [];
  const containsAllTerms = (text: string): boolean => terms.every((term) => text.includes(term));
  const matches = new Set([
    ...searchableSteps.filter(({ step }) => terms.includes(String(step.number))),
    ...searchableSteps.filter(({ title }) => containsAllTerms(title)),
    ...searchableSteps.filter(({ text }) => containsAllTerms(text)),
  ]);
  return [...matches].map(({ step }) => step);
}
