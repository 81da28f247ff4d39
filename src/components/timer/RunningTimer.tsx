import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStepLookup } from '../../hooks/useStepLookup';
import { formatStepLabel } from '../../i18n/steps';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import type { TimerPlan } from '../../types/timer';
import { Footer } from '../common/Footer';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

import { Countdown } from './Countdown';
import { InstructionsSheet } from './InstructionsSheet';
import { SoundErrorBanner } from './SoundErrorBanner';
import { TimerControls } from './TimerControls';
import { TimerHeader } from './TimerHeader';

interface RunningTimerProps {
  plan: TimerPlan;
}

export function RunningTimer({ plan }: RunningTimerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const lookUpStep = useStepLookup();
  const [areInstructionsOpen, setAreInstructionsOpen] = useState(false);
  const step = lookUpStep(plan.step);

  return (
    <>
      <LinearGradient colors={['transparent', colors.paintingShade]} style={styles.shade} />
      <TimerHeader
        start={
          <IconButton
            icon="chevron-down"
            label={t('timer.hide')}
            variant="overPainting"
            onPress={navigation.goBack}
          />
        }
        end={
          <IconButton
            icon="reader-outline"
            label={t('timer.instructions')}
            variant="overPainting"
            onPress={() => setAreInstructionsOpen(true)}
          />
        }
      >
        <Text
          variant="overline"
          color="onPainting"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatStepLabel(t, step)}
        </Text>
      </TimerHeader>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text
          role="heading"
          variant="subtitle"
          color="onPainting"
          language={step.language}
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {step.title}
        </Text>
        <Countdown plannedSec={plan.plannedSec} />
      </ScrollView>
      <Footer>
        <SoundErrorBanner />
        <TimerControls />
      </Footer>
      {areInstructionsOpen && (
        <InstructionsSheet step={step} onClose={() => setAreInstructionsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', bottom: 0, width: '100%', height: '42%', pointerEvents: 'none' },
  content: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
});
