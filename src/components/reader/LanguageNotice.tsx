import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, type StepLanguage } from '../../constants/languages';
import type { Step } from '../../types/course';
import { Banner } from '../common/Banner';

interface LanguageNoticeProps {
  step: Step;
  requestedLanguage: StepLanguage;
}

/** Shown only when `step` fell back to English. */
export function LanguageNotice({ step, requestedLanguage }: LanguageNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (step.language === requestedLanguage) return null;

  return (
    <Banner
      icon="language-outline"
      message={t('step.languageNotice', { language: LANGUAGE_NAMES[requestedLanguage] })}
    />
  );
}
