import ar from './ar';
import en from './en';
import hi from './hi';
import ja from './ja';
import type { StepLanguage } from '../src/constants/languages';
import type { StageText } from '../src/types/course';

/** For each language, one function for each stage, which evaluates its file when first called. */
export type StageLoaders = Partial<Record<StepLanguage, (() => StageText)[]>>;

export const STAGE_LOADERS: StageLoaders = { ar, en, hi, ja };
