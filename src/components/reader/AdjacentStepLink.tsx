import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAdjacentStep } from '../../domain/course';
import { useProgress } from '../../hooks/useProgress';
import { formatStepLabel } from '../../i18n/steps';
import { MAX_DENSE_FONT_SCALE, spacing } from '../../theme';
import type { StepRef } from '../../types/course';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface AdjacentStepLinkProps {
  step: StepRef;
  offset: -1 | 1;
  onSelect: (step: StepRef) => void;
}

export function AdjacentStepLink({ step, offset, onSelect }: AdjacentStepLinkProps): ReactNode {
  const { t } = useTranslation();
  const { progress } = useProgress();
  const target = getAdjacentStep(step, offset);
  if (!target || (target.series === 'continuation' && !progress.continuationUnlocked)) {
    return <View />;
  }
  const label = formatStepLabel(t, target);

  return (
    <Touchable label={label} onPress={() => onSelect(target)} style={styles.link}>
      {offset < 0 && <Icon name="chevron-back" size={18} color="primary" />}
      <Text
        variant="label"
        color="primary"
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {offset > 0 && <Icon name="chevron-forward" size={18} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
