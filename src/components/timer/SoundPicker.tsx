import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BACKGROUND_SOUNDS } from '../../constants/timer';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsSliderInverted } from '../../hooks/useIsSliderInverted';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTimerPreferences, timerPreferencesChanged } from '../../store/slices/timer';
import { opacities, radii, sizes, spacing } from '../../theme';
import type { BackgroundSound, SoundSettings } from '../../types/timer';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

import { SOUND_ICONS } from './soundIcons';

const MAX_VOLUME_PERCENT = 100;
const VOLUME_STEP_PERCENT = 5;

interface SoundPickerProps {
  isNested?: boolean;
  /** Called after the preferences have changed. */
  onChange?: (settings: SoundSettings) => void;
}

export function SoundPicker({ isNested, onChange }: SoundPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const { sound, volume } = useAppSelector(selectTimerPreferences);
  const isSliderInverted = useIsSliderInverted();
  const isSilent = sound === 'none';
  const volumePercent = Math.round(volume * MAX_VOLUME_PERCENT);

  function changeSettings(settings: SoundSettings): void {
    dispatch(timerPreferencesChanged(settings));
    onChange?.(settings);
  }

  function selectSound(selectedSound: BackgroundSound): void {
    haptics.play('selection');
    changeSettings({ sound: selectedSound, volume });
  }

  return (
    <Card isNested={isNested} style={styles.card}>
      <View role="radiogroup" style={styles.options}>
        {BACKGROUND_SOUNDS.map((option) => {
          const isSelected = option === sound;
          const color = isSelected ? 'onPrimary' : 'textSecondary';
          const icon = SOUND_ICONS[option];
          return (
            <Touchable
              key={option}
              role="radio"
              label={t(`timer.sounds.${option}`)}
              aria-checked={isSelected}
              onPress={() => selectSound(option)}
              style={[styles.option, isSelected && { backgroundColor: colors.primary }]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              <Text variant="caption" color={color} isCentered>
                {t(`timer.sounds.${option}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View style={[styles.volume, isSilent && styles.disabled]}>
        <Icon name="volume-low-outline" color="textSecondary" />
        <Slider
          accessibilityLabel={t('timer.volume')}
          aria-valuenow={volumePercent}
          disabled={isSilent}
          value={volumePercent}
          maximumValue={MAX_VOLUME_PERCENT}
          step={VOLUME_STEP_PERCENT}
          inverted={isSliderInverted}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          onValueChange={(percent) =>
            changeSettings({ sound, volume: percent / MAX_VOLUME_PERCENT })
          }
          style={styles.slider}
        />
        <Icon name="volume-high-outline" color="textSecondary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: spacing.sm, paddingBottom: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    minWidth: '19%',
    minHeight: 64,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.tile,
  },
  volume: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  disabled: { opacity: opacities.disabled },
  slider: { flex: 1, height: sizes.touchTarget },
});
