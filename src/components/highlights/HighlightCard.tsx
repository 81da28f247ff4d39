import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { formatStepLabel } from '../../i18n/steps';
import { spacing } from '../../theme';
import type { Highlight } from '../../types/records';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { Touchable } from '../common/Touchable';
import { UserText } from '../common/UserText';

import { QuotedPassage } from './QuotedPassage';

interface HighlightCardProps {
  highlight: Highlight;
  isNested?: boolean;
  /** Replaces opening the step in the reader. */
  onPress?: () => void;
}

export function HighlightCard({ highlight, isNested, onPress }: HighlightCardProps): ReactNode {
  const { series, stepNumber, language, quotedText, note } = highlight;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const step = { series, number: stepNumber };
  const title = formatStepLabel(t, step);

  return (
    <Touchable
      label={[title, quotedText, note].filter(Boolean).join(', ')}
      onPress={onPress ?? (() => navigation.navigate('Reader', { step, language }))}
    >
      <Card isNested={isNested} style={styles.card}>
        <CardHeading title={title} detail={formatDate(highlight.localDate, 'medium')} />
        <QuotedPassage highlight={highlight} />
        {note !== null && <UserText variant="bodySmall" numberOfLines={4} text={note} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
