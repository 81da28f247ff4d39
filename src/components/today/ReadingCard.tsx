import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useProgress } from '../../hooks/useProgress';
import { useAppSelector } from '../../store/hooks';
import { selectStepLanguage } from '../../store/selectors';
import { radii, spacing } from '../../theme';
import type { Step } from '../../types/course';
import { PartHeading } from '../common/PartHeading';
import { SheetHandle } from '../common/SheetHandle';
import { LanguageNotice } from '../reader/LanguageNotice';
import { ReviewHeading } from '../reader/ReviewHeading';
import { StepContent } from '../reader/StepContent';

import { DoneNotice } from './DoneNotice';
import { MarkYesterdayButton } from './MarkYesterdayButton';

interface ReadingCardProps {
  step: Step;
  isExpanded: boolean;
}

export function ReadingCard({ step, isExpanded }: ReadingCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { today, isDoneToday } = useProgress();
  const stepLanguage = useAppSelector(selectStepLanguage);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <SheetHandle />
      <View style={styles.top}>
        {isDoneToday && <DoneNotice />}
        <LanguageNotice step={step} requestedLanguage={stepLanguage} />
        {step.isReview && <ReviewHeading step={step} />}
        {!step.isReview && !isDoneToday && (
          <PartHeading
            icon="book-outline"
            title={t('step.reading')}
            detail={isExpanded ? t('today.highlightHint') : formatDate(today, 'weekdayDate')}
            style={styles.heading}
          />
        )}
      </View>
      <StepContent step={step} />
      <MarkYesterdayButton />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingBottom: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  top: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  heading: { marginHorizontal: spacing.sm, marginTop: spacing.xs },
});
