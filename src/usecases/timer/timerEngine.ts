import type { TFunction } from 'i18next';

import { MS_PER_SECOND } from '../../constants/time';
import { isActive, isCounting } from '../../domain/timer';
import { findDueBell, listUpcomingBells, type ScheduledBell } from '../../domain/timerBells';
import type { ErrorDetails } from '../../types/errors';
import type { Services } from '../../types/services';
import type { SoundSettings, Timer } from '../../types/timer';

import { createBellNotifications } from './bellNotifications';
import { createKeepAlivePlayer } from './keepAlivePlayer';
import { createTimerSounds } from './timerSounds';

const NO_BACKGROUND_SOUND: SoundSettings = { sound: 'none', volume: 0 };

interface TimerEngineOptions {
  getTimer(): Timer | null;
  getSoundSettings(): SoundSettings;
  getTranslator(): TFunction;
  onTick(): void;
  onInterruptionStart(): void;
  onInterruptionEnd(): void;
  onError(error: ErrorDetails): void;
}

interface TimerEngine {
  /** Call after each change of the timer. */
  handleTransition(): void;
  handleSoundChange(): void;
  handleAppActivation(): void;
  /** Starts the players and schedules the notifications that are missing, as after a failure. */
  synchronizeDevice(): void;
}

/** Makes the players and the bell notifications follow the timer, and reports playback events. */
export function createTimerEngine(services: Services, options: TimerEngineOptions): TimerEngine {
  const { getTimer, getTranslator } = options;
  let previousTimer = getTimer();
  /** The latest due bell, when its notification rings in place of a player. */
  let unplayedBell: ScheduledBell | null = null;
  /** Ticks in the foreground even when audio has failed, and so sends no status events. */
  let fallbackIntervalId: ReturnType<typeof setInterval> | undefined;

  const notifications = createBellNotifications(services);
  const sounds = createTimerSounds(services.audio, {
    onError: reportAudioError,
    onPlayerReleased: releaseKeepAliveIfIdle,
  });
  const keepAlivePlayer = createKeepAlivePlayer(services.audio, {
    getTitle: () => getTranslator()('step.practice'),
    onPlaying: handlePlayingStatus,
    onPaused: options.onInterruptionStart,
    onError: reportAudioError,
  });

  function reportAudioError(error: unknown): void {
    options.onError({ code: 'audioFailed', message: String(error) });
  }

  function releaseKeepAliveIfIdle(): void {
    if (!isActive(getTimer()) && !sounds.hasPlayers()) keepAlivePlayer.release();
  }

  function handlePlayingStatus(): void {
    const pauseReason = getTimer()?.pauseReason;
    // The system resumes an interrupted player even if the user has paused the timer since.
    if (pauseReason === 'user') keepAlivePlayer.pause();
    else if (pauseReason === 'interruption') options.onInterruptionEnd();
    else options.onTick();
  }

  function ringBell(dueBell: ScheduledBell): void {
    const isOnlyEndSignal = dueBell.kind === 'end' && !notifications.isScheduled(dueBell);
    const shouldPlay = !notifications.isOverdue(dueBell) || isOnlyEndSignal;
    const isPlaying = shouldPlay && sounds.playBell(dueBell.bell);
    unplayedBell = isPlaying ? null : dueBell;
  }

  function synchronizeTicks(): void {
    const timer = getTimer();
    clearInterval(fallbackIntervalId);
    if (isCounting(timer)) {
      fallbackIntervalId = setInterval(options.onTick, MS_PER_SECOND);
      keepAlivePlayer.play();
    } else if (timer?.pauseReason === 'user') {
      keepAlivePlayer.pause();
    }
  }

  function synchronizeSounds(): void {
    const timer = getTimer();
    const [nextBell] = timer && isActive(timer) ? listUpcomingBells(timer) : [];
    sounds.setBackground(isCounting(timer) ? options.getSoundSettings() : NO_BACKGROUND_SOUND);
    sounds.preloadBell(nextBell?.bell ?? null);
    releaseKeepAliveIfIdle();
  }

  function synchronizeNotifications(): void {
    notifications.replaceAll(getTimer(), unplayedBell, getTranslator()).catch((error: unknown) => {
      options.onError({ code: 'bellNotificationFailed', message: String(error) });
    });
  }

  return {
    handleTransition() {
      const timer = getTimer();
      const dueBell = findDueBell(previousTimer, timer);
      const wasStopped = isActive(previousTimer) && !isActive(timer) && !dueBell;
      const hasCountingChanged = isCounting(previousTimer) !== isCounting(timer);
      previousTimer = timer;

      if (dueBell) ringBell(dueBell);
      else if (!isCounting(timer)) unplayedBell = null;
      if (wasStopped) sounds.stopAll();
      if (hasCountingChanged) synchronizeTicks();
      synchronizeSounds();
      synchronizeNotifications();
    },
    handleSoundChange: synchronizeSounds,
    handleAppActivation() {
      keepAlivePlayer.pollStatus();
      options.onTick();
    },
    synchronizeDevice() {
      synchronizeTicks();
      synchronizeSounds();
      synchronizeNotifications();
    },
  };
}
