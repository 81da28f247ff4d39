import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStepIndex } from '../../domain/course';
import { joinStepText } from '../../domain/highlights';
import { buildSnippet } from '../../domain/searchSnippet';
import { parseSearchQuery } from '../../domain/searchText';
import { findSteps, listSearchableSteps } from '../../i18n/stepSearch';
import { useAppSelector } from '../../store/hooks';
import { selectStepLanguage } from '../../store/selectors';
import { spacing } from '../../theme';
import { IconDisc } from '../common/IconDisc';
import { Introduction } from '../common/Introduction';
import { ListGroup } from '../common/ListGroup';
import { ShowMoreButton } from '../common/ShowMoreButton';
import { SnippetText } from '../common/SnippetText';
import { StepRow } from '../reader/StepRow';

const PAGE_SIZE = 15;

interface StepSearchResultsProps {
  query: string;
  stageCount: number;
}

export function StepSearchResults({ query, stageCount }: StepSearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const language = useAppSelector(selectStepLanguage);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const searchableSteps = useMemo(
    () => listSearchableSteps(language, stageCount),
    [language, stageCount],
  );
  const terms = parseSearchQuery(query);
  const steps = findSteps(searchableSteps, terms);

  if (steps.length === 0) {
    return (
      <View style={styles.empty}>
        <Introduction
          illustration={<IconDisc icon="search-outline" />}
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      </View>
    );
  }

  return (
    <>
      <ListGroup hasIcons={false}>
        {steps.slice(0, visibleCount).map((step) => (
          <View key={getStepIndex(step)} style={styles.row}>
            <StepRow
              stepRef={step}
              detail={`${t(`step.series.${step.series}`)} · ${step.stageName}`}
            >
              <SnippetText snippet={buildSnippet(joinStepText(step), terms)} />
            </StepRow>
          </View>
        ))}
      </ListGroup>
      {steps.length > visibleCount && (
        <ShowMoreButton onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { marginTop: spacing.xxl },
  row: { paddingHorizontal: spacing.lg },
});
