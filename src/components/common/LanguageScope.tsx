import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { UiLanguage } from '../../constants/languages';
import { TextLanguageContext } from '../../contexts/TextLanguageContext';
import { getTextDirection } from '../../domain/language';

interface LanguageScopeProps extends ViewProps {
  language: UiLanguage;
}

/** Lays out its children in the direction and font of `language`. */
export function LanguageScope({ language, style, ...props }: LanguageScopeProps): ReactNode {
  return (
    <TextLanguageContext value={language}>
      <View {...props} style={[{ direction: getTextDirection(language) }, style]} />
    </TextLanguageContext>
  );
}
