import type { StepLanguage } from '../constants/languages';

export type Series = 'main' | 'continuation';

export interface StepRef {
  series: Series;
  number: number;
}

/** A row of content/course.json: the part of a step that is the same in every language. */
export interface StepOutline extends StepRef {
  stageNumber: number;
  suggestedMinutes: number;
  reviewFrom?: number;
  reviewTo?: number;
}

export interface StepText {
  number: number;
  title: string;
  body: string[];
  practice: string[];
}

/** The content of content/<language>/stage-NN.json. */
export interface StageText {
  name: string;
  steps: StepText[];
}

export interface Step extends StepOutline, StepText {
  stageName: string;
  isReview: boolean;
  /** The language of the text: English when the requested language lacks the step. */
  language: StepLanguage;
}
