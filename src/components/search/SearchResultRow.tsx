import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getLinkedStep } from '../../domain/course';
import { useFormatters } from '../../hooks/useFormatters';
import { formatStepLabel } from '../../i18n/steps';
import { spacing } from '../../theme';
import type { SearchResult } from '../../usecases/searchJournal';
import { CardHeading } from '../common/CardHeading';
import { SnippetText } from '../common/SnippetText';
import { TagNames } from '../common/TagNames';
import { Touchable } from '../common/Touchable';

interface SearchResultRowProps {
  result: SearchResult;
  onPress: (result: SearchResult) => void;
}

export function SearchResultRow({ result, onPress }: SearchResultRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const step = getLinkedStep(result);
  const heading = step ? formatStepLabel(t, step) : t('journal.unlinkedEntry');
  const dateText = formatDate(result.localDate, 'medium');
  const snippetText = result.snippet.map(({ text }) => text).join('');

  return (
    <Touchable
      label={[heading, dateText, snippetText, ...result.matchedTagNames].join(', ')}
      onPress={() => onPress(result)}
      style={styles.row}
    >
      <CardHeading title={heading} detail={dateText} />
      <SnippetText snippet={result.snippet} />
      <TagNames names={result.matchedTagNames} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
