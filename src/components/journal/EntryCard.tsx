import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { getLinkedStep } from '../../domain/course';
import { useFormatters } from '../../hooks/useFormatters';
import { useStepLookup } from '../../hooks/useStepLookup';
import { formatStepHeading } from '../../i18n/steps';
import { radii, spacing } from '../../theme';
import type { EntrySummary } from '../../types/records';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { TagNames } from '../common/TagNames';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { UserText } from '../common/UserText';

interface EntryCardProps {
  entry: EntrySummary;
  isNested?: boolean;
  onPress: (entry: EntrySummary) => void;
}

export function EntryCard({ entry, isNested, onPress }: EntryCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatters();
  const lookUpStep = useStepLookup();
  const stepRef = getLinkedStep(entry);
  const heading = stepRef ? formatStepHeading(t, lookUpStep(stepRef)) : t('journal.unlinkedEntry');
  const label = [formatDate(entry.localDate, 'full'), heading, entry.excerpt, ...entry.tagNames];

  return (
    <Touchable label={label.join(', ')} onPress={() => onPress(entry)}>
      <Card isNested={isNested} style={styles.card}>
        <View style={[styles.dateBlock, { backgroundColor: colors.primaryContainer }]}>
          <Text variant="caption" color="primary">
            {formatDate(entry.localDate, 'weekday')}
          </Text>
          <Text variant="dayNumber" color="primary">
            {formatDate(entry.localDate, 'day')}
          </Text>
        </View>
        <View style={styles.texts}>
          <CardHeading title={heading} detail={formatTime(entry.createdAt)} />
          <UserText variant="bodySmall" numberOfLines={2} text={entry.excerpt} />
          <TagNames names={entry.tagNames} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: 10, paddingEnd: spacing.md },
  dateBlock: {
    minWidth: 48,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
  },
  texts: { flex: 1, gap: spacing.xs, paddingVertical: 2 },
});
