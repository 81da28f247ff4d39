import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup } from '../components/common/ListGroup';
import { RadioRow } from '../components/common/RadioRow';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { SearchField } from '../components/common/SearchField';
import { Text } from '../components/common/Text';
import { LANGUAGE_NAMES } from '../constants/languages';
import { findLanguages } from '../domain/language';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/selectors';
import { settingsChanged } from '../store/slices/settings';
import { spacing } from '../theme';

export function InterfaceLanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage } = useAppSelector(selectSettings);
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const languages = findLanguages(query);

  return (
    <Screen>
      <ScreenHeader title={t('settings.uiLanguageTitle')} />
      <SearchField
        label={t('settings.searchLanguages')}
        value={query}
        onChangeText={setQuery}
        containerStyle={styles.search}
      />
      <ScrollContent>
        {languages.length === 0 ? (
          <Text color="textSecondary" isCentered style={styles.emptyMessage}>
            {t('settings.noLanguage')}
          </Text>
        ) : (
          <ListGroup hasIcons={false} role="radiogroup">
            {(query === '' ? [null, ...languages] : languages).map((language) => (
              <RadioRow
                key={language}
                title={language ? LANGUAGE_NAMES[language] : t('settings.themes.system')}
                titleLanguage={language ?? undefined}
                isEmphasized={language === uiLanguage}
                isSelected={language === uiLanguage}
                onSelect={() => dispatch(settingsChanged({ uiLanguage: language }))}
              />
            ))}
          </ListGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  emptyMessage: { marginTop: spacing.xl },
});
