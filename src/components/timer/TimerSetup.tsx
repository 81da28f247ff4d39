import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PRACTICE_MINUTES } from '../../constants/limits';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useSoundPreview } from '../../hooks/useSoundPreview';
import { formatStepLabel } from '../../i18n/steps';
import { spacing } from '../../theme';
import type { StepRef } from '../../types/course';
import { Footer } from '../common/Footer';
import { IconButton } from '../common/IconButton';
import { MinutePresets } from '../common/MinutePresets';
import { PaintingPanel } from '../common/PaintingPanel';
import { Section } from '../common/Section';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

import { BeginButton } from './BeginButton';
import { BellTiles } from './BellTiles';
import { SoundPicker } from './SoundPicker';
import { TimerHeader } from './TimerHeader';

interface TimerSetupProps {
  step: StepRef;
  minutes: number;
  onMinutesChange: (minutes: number) => void;
}

export function TimerSetup({ step, minutes, onMinutesChange }: TimerSetupProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const preview = useSoundPreview();

  return (
    <>
      <PaintingPanel
        color="background"
        heading={
          <>
            <TimerHeader
              start={
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  variant="overPainting"
                  onPress={navigation.goBack}
                />
              }
            >
              <Text role="heading" variant="label" color="onPainting" isCentered>
                {formatStepLabel(t, step)}
              </Text>
            </TimerHeader>
            <Stepper
              value={minutes}
              minimum={1}
              maximum={MAX_PRACTICE_MINUTES}
              variant="overPainting"
              onChange={onMinutesChange}
            >
              <Text testID="timer-minutes" variant="numeral" color="onPainting" isCentered>
                {formatNumber(minutes)}
              </Text>
              <Text color="onPainting" isCentered style={styles.unit}>
                {t('statistics.minutes', { count: minutes })}
              </Text>
            </Stepper>
          </>
        }
      >
        <View style={styles.sections}>
          <Section title={t('timer.minutes')}>
            <MinutePresets minutes={minutes} onChange={onMinutesChange} />
          </Section>
          <Section title={t('timer.bellSection')}>
            <BellTiles onBellSelected={preview.playBell} />
          </Section>
          <Section title={t('timer.soundSection')}>
            <SoundPicker onChange={preview.playBackground} />
          </Section>
        </View>
      </PaintingPanel>
      <View style={{ backgroundColor: colors.background }}>
        <Footer>
          <BeginButton step={step} minutes={minutes} />
        </Footer>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  unit: { marginTop: -spacing.xs },
  sections: { gap: spacing.md, padding: spacing.lg },
});
