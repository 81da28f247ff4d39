import type { StepLanguage } from '../src/constants/languages';
import type { StageText } from '../src/types/course';

import ar from './ar';
import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import hi from './hi';
import id from './id';
import it from './it';
import ja from './ja';
import ko from './ko';
import pt from './pt';
import ru from './ru';
import zhHans from './zh-Hans';

/** For each language, one function for each stage, which evaluates its file when first called. */
export type StageLoaders = Record<StepLanguage, (() => StageText)[]>;

export const STAGE_LOADERS: StageLoaders = {
  ar,
  de,
  en,
  es,
  fr,
  hi,
  id,
  it,
  ja,
  ko,
  pt,
  ru,
  'zh-Hans': zhHans,
};
