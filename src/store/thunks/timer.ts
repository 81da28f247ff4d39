import { MS_PER_SECOND } from '../../constants/time';
import { advanceTimer } from '../../domain/timer';
import type { PauseReason, TimerPlan } from '../../types/timer';
import { getToday } from '../selectors';
import {
  audioSessionConfigured,
  selectTimer,
  selectTimerPreferences,
  soundFailed,
  timerAdvanced,
  timerExtended,
  timerPaused,
  timerResumed,
  timerStarted,
  timerStopped,
} from '../slices/timer';
import type { AppThunk } from '../types';

/** On success, the timer engine starts any player or notification that is missing. */
export function configureAudioSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await services.audio.configureSession();
      dispatch(audioSessionConfigured());
    } catch (error) {
      dispatch(soundFailed({ code: 'audioFailed', message: String(error) }));
    }
  };
}

/** Runs on every status event, so it dispatches only when a transition is due. */
export function advancePractice(): AppThunk {
  return (dispatch, getState, { services }) => {
    const timer = selectTimer(getState());
    const nowMs = services.clock.getNowMs();
    if (timer && advanceTimer(timer, nowMs) !== timer) dispatch(timerAdvanced({ nowMs }));
  };
}

export function startPractice(
  practice: Pick<TimerPlan, 'step' | 'cycleNumber' | 'plannedSec'>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    await dispatch(configureAudioSession());
    const { sound, volume, ...bellSettings } = selectTimerPreferences(getState());
    dispatch(
      timerStarted({
        ...practice,
        ...bellSettings,
        sessionId: services.random.createUuid(),
        localDate: getToday({ services, getState }),
        startedAt: services.clock.getNowMs() + bellSettings.startDelaySec * MS_PER_SECOND,
      }),
    );
    dispatch(advancePractice());
  };
}

export function pausePractice(reason: PauseReason): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(timerPaused({ nowMs: services.clock.getNowMs(), reason }));
  };
}

export function resumePractice(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(timerResumed({ nowMs: services.clock.getNowMs() }));
  };
}

export function extendPractice(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(timerExtended({ nowMs: services.clock.getNowMs() }));
  };
}

export function stopPractice(): AppThunk<{ wasDiscarded: boolean }> {
  return (dispatch, getState, { services }) => {
    dispatch(timerStopped({ nowMs: services.clock.getNowMs() }));
    return { wasDiscarded: selectTimer(getState()) === null };
  };
}
