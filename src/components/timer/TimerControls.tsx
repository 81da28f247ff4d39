import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTimerPreferences, selectTimerStatus } from '../../store/slices/timer';
import { pausePractice, resumePractice, stopPractice } from '../../store/thunks/timer';

import { SOUND_ICONS } from './soundIcons';
import { SoundSheet } from './SoundSheet';
import { TimerControl } from './TimerControl';

export function TimerControls(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const isPaused = useAppSelector((state) => selectTimerStatus(state) === 'paused');
  const sound = useAppSelector((state) => selectTimerPreferences(state).sound);
  const [isSoundSheetOpen, setIsSoundSheetOpen] = useState(false);
  const soundName = t(`timer.sounds.${sound}`);

  function togglePause(): void {
    haptics.play('impact');
    dispatch(isPaused ? resumePractice() : pausePractice('user'));
  }

  function handleStop(): void {
    const { wasDiscarded } = dispatch(stopPractice());
    if (wasDiscarded) showToast(t('timer.tooShort'));
  }

  return (
    <View style={styles.controls}>
      <TimerControl icon="stop" text={t('timer.stop')} onPress={handleStop} />
      <TimerControl
        icon={isPaused ? 'play' : 'pause'}
        text={isPaused ? t('timer.resume') : t('timer.pause')}
        isPrimary
        onPress={togglePause}
      />
      <TimerControl
        icon={`${SOUND_ICONS[sound]}-outline`}
        text={sound === 'none' ? t('timer.sound') : soundName}
        label={`${t('timer.sound')}, ${soundName}`}
        onPress={() => setIsSoundSheetOpen(true)}
      />
      {isSoundSheetOpen && <SoundSheet onClose={() => setIsSoundSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center' },
});
