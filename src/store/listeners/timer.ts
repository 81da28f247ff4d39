import { Mutex } from 'async-mutex';

import { findDueBell } from '../../domain/timerBells';
import { getTranslator } from '../../i18n';
import type { ErrorDetails } from '../../types/errors';
import { createTimerEngine } from '../../usecases/timer/timerEngine';
import { practiceApi } from '../api/practice';
import { journalOpened } from '../events';
import { selectUiLanguage } from '../selectors';
import { isAppActivation } from '../slices/device';
import { selectIsJournalOpen } from '../slices/startup';
import {
  audioSessionConfigured,
  oldestSessionSaved,
  selectIsPracticeActive,
  selectTimer,
  selectTimerPreferences,
  sessionSaveFailed,
  sessionSaveRetried,
  soundFailed,
  timerRecovered,
  type TimerState,
} from '../slices/timer';
import {
  advancePractice,
  configureAudioSession,
  pausePractice,
  resumePractice,
} from '../thunks/timer';
import type { ListenerContext } from '../types';

function startTimerEngine({ services, dispatch, getState, startListening }: ListenerContext): void {
  const engine = createTimerEngine(services, {
    getTimer: () => selectTimer(getState()),
    getSoundSettings: () => selectTimerPreferences(getState()),
    getTranslator: () => getTranslator(selectUiLanguage(getState())),
    onTick: () => dispatch(advancePractice()),
    onInterruptionStart: () => dispatch(pausePractice('interruption')),
    onInterruptionEnd: () => dispatch(resumePractice()),
    onError: (error) => dispatch(soundFailed(error)),
  });
  // Cancels the bell notifications of a killed process.
  engine.synchronizeDevice();

  startListening({
    predicate: (_action, state, previousState) => selectTimer(state) !== selectTimer(previousState),
    effect: engine.handleTransition,
  });
  startListening({
    predicate: (_action, state, previousState) =>
      selectTimerPreferences(state) !== selectTimerPreferences(previousState),
    effect: engine.handleSoundChange,
  });
  startListening({ actionCreator: audioSessionConfigured, effect: engine.synchronizeDevice });
  startListening({
    predicate: isAppActivation,
    effect: async () => {
      engine.handleAppActivation();
      const shouldRetry = getState().timer.soundError && selectIsPracticeActive(getState());
      if (shouldRetry) await dispatch(configureAudioSession());
    },
  });
}

function registerSaveListener({ dispatch, getState, startListening }: ListenerContext): void {
  const mutex = new Mutex();

  /** In order, because "Keep sitting" queues a later version of the same session. */
  async function saveQueuedSessions(): Promise<void> {
    const { savePracticeSession } = practiceApi.endpoints;
    for (const session of getState().timer.unsavedSessions) {
      await dispatch(savePracticeSession.initiate(session, { track: false })).unwrap();
      dispatch(oldestSessionSaved());
    }
  }

  startListening({
    predicate: (action, state, previousState) =>
      selectIsJournalOpen(state) &&
      (state.timer.unsavedSessions.length > previousState.timer.unsavedSessions.length ||
        timerRecovered.match(action) ||
        sessionSaveRetried.match(action) ||
        isAppActivation(action)),
    effect: () =>
      mutex
        .runExclusive(saveQueuedSessions)
        .catch((error: ErrorDetails) => void dispatch(sessionSaveFailed(error))),
  });
}

/** Whether a kill before `next` is persisted would change the saved sessions. */
function affectsRecovery(previous: TimerState, next: TimerState): boolean {
  if (next.unsavedSessions !== previous.unsavedSessions) return true;
  const isIntervalBell = findDueBell(previous.current, next.current)?.kind === 'interval';
  return next.current !== previous.current && !isIntervalBell;
}

export function registerTimerListeners(context: ListenerContext): void {
  const { services, dispatch, startListening, flushPersistedState } = context;

  registerSaveListener(context);

  // redux-persist writes through `setInterval`, which Android stops in the background.
  startListening({
    predicate: (_action, state, previousState) => affectsRecovery(previousState.timer, state.timer),
    effect: flushPersistedState,
  });

  // The engine starts after the recovery, so it never plays the timer of a killed process.
  startListening({
    actionCreator: journalOpened,
    effect: (_action, listenerApi) => {
      listenerApi.unsubscribe();
      dispatch(timerRecovered({ nowMs: services.clock.getNowMs() }));
      startTimerEngine(context);
    },
  });
}
