import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { MS_PER_SECOND, SECONDS_PER_MINUTE } from '../constants/time';
import { useServices } from '../contexts/ServicesContext';
import { getElapsedMs, isCounting } from '../domain/timer';
import { formatDuration, getDisplayedSec, getRemainingRatio } from '../domain/timerDisplay';
import { useAppSelector } from '../store/hooks';
import { selectTimer, selectTimerStatus } from '../store/slices/timer';
import type { RootState } from '../store/types';

import { useFormatters } from './useFormatters';

interface TimerDisplay {
  /** Such as `6:42`. */
  timeText: string;
  caption: string;
  remainingRatio: number;
  isPaused: boolean;
}

/** Renders its component again when the whole second changes, and only while it is visible. */
function useElapsedSec(): number {
  const store = useStore<RootState>();
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const isTicking = useAppSelector(
    (state) =>
      isFocused && state.device.appStatus !== 'background' && isCounting(selectTimer(state)),
  );

  const readElapsedMs = useCallback(() => {
    const timer = selectTimer(store.getState());
    return timer ? getElapsedMs(timer, clock.getNowMs()) : 0;
  }, [clock, store]);

  const subscribeToSeconds = useCallback(
    (onChange: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;

      function handleTick(): void {
        const elapsedMs = readElapsedMs();
        const nextSecondMs = (Math.floor(elapsedMs / MS_PER_SECOND) + 1) * MS_PER_SECOND;
        timeoutId = setTimeout(handleTick, nextSecondMs - elapsedMs);
        onChange();
      }

      if (isTicking) handleTick();
      return () => clearTimeout(timeoutId);
    },
    [isTicking, readElapsedMs],
  );

  return useSyncExternalStore(subscribeToSeconds, () =>
    Math.floor(readElapsedMs() / MS_PER_SECOND),
  );
}

export function useTimerDisplay(plannedSec: number): TimerDisplay {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const status = useAppSelector(selectTimerStatus);
  const elapsedSec = useElapsedSec();
  const hasStatusCaption = status === 'preparing' || status === 'paused' || status === 'overtime';
  const isExtended = useAppSelector((state) => selectTimer(state)?.isExtended ?? false);

  return {
    timeText: formatDuration(getDisplayedSec(elapsedSec, plannedSec, isExtended), formatNumber),
    caption: hasStatusCaption
      ? t(`timer.${status}`)
      : t('timer.planned', { count: plannedSec / SECONDS_PER_MINUTE }),
    remainingRatio: getRemainingRatio(elapsedSec, plannedSec),
    isPaused: status === 'paused',
  };
}
