import type { ReactNode } from 'react';

import { LANGUAGE_NAMES, STEP_LANGUAGES } from '../../constants/languages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStepLanguage } from '../../store/selectors';
import { settingsChanged } from '../../store/slices/settings';
import type { IconName } from '../common/Icon';
import { OptionRow } from '../common/OptionRow';

const OPTIONS = STEP_LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
  language,
}));

interface StepLanguageRowProps {
  icon: IconName;
  title: string;
}

export function StepLanguageRow(props: StepLanguageRowProps): ReactNode {
  const dispatch = useAppDispatch();

  return (
    <OptionRow
      {...props}
      options={OPTIONS}
      value={useAppSelector(selectStepLanguage)}
      onChange={(stepLanguage) => dispatch(settingsChanged({ stepLanguage }))}
    />
  );
}
