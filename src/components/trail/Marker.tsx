import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { isReviewStep, toStepRef } from '../../domain/course';
import type { StepStatus } from '../../domain/trail';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { formatStepLabel } from '../../i18n/steps';
import { radii, shadows, sizes, type ColorName } from '../../theme';
import type { StepRef } from '../../types/course';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

import { describeStepStatus } from './describeStepStatus';

const STATUS_COLORS: Record<StepStatus, Record<'fill' | 'number' | 'outline', ColorName>> = {
  done: { fill: 'doneMarker', number: 'onPainting', outline: 'onPainting' },
  passed: { fill: 'passedMarker', number: 'doneMarker', outline: 'doneMarker' },
  current: { fill: 'currentMarker', number: 'onPainting', outline: 'onPainting' },
  upcoming: { fill: 'upcomingMarker', number: 'doneMarker', outline: 'accent' },
};

interface MarkerProps {
  step: StepRef;
  status: StepStatus;
  centerX: number;
  centerY: number;
}

/** Done has a tick, passed a dashed outline, current a halo, and a review is a diamond. */
export function Marker({ step, status, centerX, centerY }: MarkerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const { fill, number, outline } = STATUS_COLORS[status];
  const isReview = isReviewStep(step);
  const isCurrent = status === 'current';
  const radius = sizes.touchTarget / 2;

  return (
    <Touchable
      testID="trail-marker"
      label={`${formatStepLabel(t, step)}, ${describeStepStatus(t, step, status)}`}
      onPress={() => navigation.navigate('Reader', { step: toStepRef(step) })}
      style={[styles.target, { left: centerX - radius, top: centerY - radius }]}
    >
      {isCurrent && <View style={[styles.halo, { backgroundColor: colors.onPaintingTrack }]} />}
      <View
        style={[
          styles.shape,
          isCurrent && styles.current,
          isReview && styles.diamond,
          status === 'upcoming' && !isReview && styles.thinOutline,
          status === 'passed' && styles.dashed,
          {
            backgroundColor: colors[fill],
            borderColor: isReview ? colors.reviewMarkerOutline : colors[outline],
          },
        ]}
      />
      <Text variant={isCurrent ? 'label' : 'captionStrong'} color={number} allowFontScaling={false}>
        {formatNumber(step.number)}
      </Text>
      {status === 'done' && (
        <View style={[styles.tick, { backgroundColor: colors.onPainting }]}>
          <Icon name="checkmark-sharp" size={10} color="doneMarker" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', width: 60, height: 60, borderRadius: radii.full },
  shape: {
    position: 'absolute',
    width: 30,
    height: 30,
    borderWidth: 1.5,
    borderRadius: radii.full,
    boxShadow: shadows.marker,
  },
  current: { width: 42, height: 42, borderWidth: 2.5 },
  diamond: {
    borderWidth: 2,
    borderRadius: radii.badge,
    transform: [{ rotate: '45deg' }, { scale: 0.92 }],
  },
  thinOutline: { borderWidth: 1 },
  dashed: { borderStyle: 'dashed' },
  tick: { position: 'absolute', top: 3, right: 3, padding: 1, borderRadius: radii.full },
});
