import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { toStepRef } from '../../domain/course';
import { containsRange, listParagraphs } from '../../domain/highlights';
import { useStepHighlights } from '../../hooks/useStepHighlights';
import { radii, spacing } from '../../theme';
import type { Step } from '../../types/course';
import { LanguageScope } from '../common/LanguageScope';
import { PartHeading } from '../common/PartHeading';
import { DetachedNotes } from '../highlights/DetachedNotes';
import { HighlightEditor } from '../highlights/HighlightEditor';
import { Paragraph } from '../highlights/Paragraph';
import { ReviewSummary } from '../review/ReviewSummary';

import { EarlierCycleEntries } from './EarlierCycleEntries';

interface StepContentProps {
  step: Step;
}

/** A step's reading and practice with the user's own additions, as Today and the reader show them. */
export function StepContent({ step }: StepContentProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const highlights = useStepHighlights(step);
  const paragraphs = listParagraphs(step).map((paragraph) => (
    <Paragraph
      key={paragraph.start}
      paragraph={paragraph}
      variant={step.body.includes(paragraph.text) ? 'reading' : 'instruction'}
      ranges={highlights.ranges.filter((range) => containsRange(paragraph, range))}
      onHighlight={highlights.highlightParagraph}
      onOpenHighlight={highlights.openHighlight}
    />
  ));

  return (
    <View style={styles.content}>
      <LanguageScope language={step.language} style={styles.reading}>
        {paragraphs.slice(0, step.body.length)}
      </LanguageScope>
      {step.isReview && <ReviewSummary reviewStep={toStepRef(step)} />}
      <View style={[styles.practicePanel, { backgroundColor: colors.primaryContainer }]}>
        <PartHeading
          icon="timer-outline"
          title={t('step.practice')}
          detail={t('units.minutes', { count: step.suggestedMinutes })}
        />
        <LanguageScope language={step.language} style={styles.practice}>
          {paragraphs.slice(step.body.length)}
        </LanguageScope>
      </View>
      {highlights.detachedNoteIds.length > 0 && (
        <DetachedNotes
          stepTextRef={highlights.stepTextRef}
          noteIds={highlights.detachedNoteIds}
          onOpenHighlight={highlights.openHighlight}
        />
      )}
      <EarlierCycleEntries step={toStepRef(step)} />
      {highlights.openHighlightId !== null && (
        <HighlightEditor
          key={highlights.openHighlightId}
          step={step}
          stepTextRef={highlights.stepTextRef}
          highlightId={highlights.openHighlightId}
          onClose={highlights.closeHighlight}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: spacing.lg },
  reading: { gap: 14, paddingHorizontal: spacing.sm },
  practicePanel: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  practice: { gap: spacing.sm },
});
