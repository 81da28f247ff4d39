import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listStageSteps } from '../../domain/trail';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useStepLookup } from '../../hooks/useStepLookup';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import { Chip } from '../common/Chip';

interface StageChipProps {
  stageNumber: number;
}

/** Names the stage in view, and opens the overview. */
export function StageChip({ stageNumber }: StageChipProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const steps = listStageSteps(stageNumber);
  const { stageName, number } = useStepLookup()(steps[0]);

  return (
    <Chip
      text={`${stageName} · ${formatNumber(number)}–${formatNumber(number + steps.length - 1)}`}
      label={`${t('trail.overview')}, ${stageName}`}
      endIcon="chevron-down"
      onPress={() => navigation.navigate('TrailOverview')}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { position: 'absolute', top: spacing.sm, zIndex: 1, maxWidth: '90%', alignSelf: 'center' },
});
