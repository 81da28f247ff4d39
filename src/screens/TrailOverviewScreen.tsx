import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { SearchField } from '../components/common/SearchField';
import { Section } from '../components/common/Section';
import { StageCard } from '../components/trail/StageCard';
import { StepSearchResults } from '../components/trail/StepSearchResults';
import { MAX_QUERY_LENGTH } from '../constants/limits';
import { getStageCount, listStageNumbers } from '../domain/trail';
import { useProgress } from '../hooks/useProgress';
import { spacing } from '../theme';
import type { Series } from '../types/course';

export function TrailOverviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { continuationUnlocked } = useProgress().progress;
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const isQueryTooLong = query.length > MAX_QUERY_LENGTH;
  const unlockedSeries: Series[] = continuationUnlocked ? ['main', 'continuation'] : ['main'];

  return (
    <Screen>
      <ScreenHeader title={t('trail.overview')} />
      <SearchField
        label={t('trail.findStep')}
        value={text}
        onChangeText={setText}
        errorMessage={isQueryTooLong ? t('errors.queryTooLong') : undefined}
        containerStyle={styles.search}
      />
      <ScrollContent>
        {query === '' || isQueryTooLong ? (
          unlockedSeries.map((series) => (
            <Section key={series} title={t(`step.series.${series}`)}>
              {listStageNumbers(series).map((stageNumber) => (
                <StageCard key={stageNumber} stageNumber={stageNumber} />
              ))}
            </Section>
          ))
        ) : (
          <StepSearchResults query={query} stageCount={getStageCount(continuationUnlocked)} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
