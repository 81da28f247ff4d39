import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { BackButton } from '../components/common/BackButton';
import { EmptyState } from '../components/common/EmptyState';
import { IconDisc } from '../components/common/IconDisc';
import { Screen } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { LockGate } from '../components/privacy/LockGate';
import { SearchResults } from '../components/search/SearchResults';
import { MAX_QUERY_LENGTH } from '../constants/limits';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useLock } from '../hooks/useLock';
import { sizes, spacing } from '../theme';

const TYPING_DELAY_MS = 120;

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { isLocked } = useLock();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), TYPING_DELAY_MS);

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.back}>
          <BackButton />
        </View>
        {!isLocked && (
          <SearchField
            autoFocus
            label={t('search.placeholder')}
            value={text}
            onChangeText={setText}
            errorMessage={query.length > MAX_QUERY_LENGTH ? t('errors.queryTooLong') : undefined}
            containerStyle={styles.fill}
          />
        )}
      </View>
      <LockGate>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {query === '' || query.length > MAX_QUERY_LENGTH ? (
            <EmptyState
              illustration={<IconDisc icon="search-outline" />}
              title={t('search.startTitle')}
              message={t('search.startMessage')}
            />
          ) : (
            <SearchResults query={query} />
          )}
        </KeyboardAvoidingView>
      </LockGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingStart: spacing.sm,
    paddingEnd: spacing.lg,
    paddingVertical: spacing.xs,
  },
  back: { height: sizes.input, justifyContent: 'center' },
  fill: { flex: 1 },
});
