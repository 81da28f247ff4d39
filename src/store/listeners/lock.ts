import { shouldRelock, type ClockReading } from '../../domain/relock';
import { appStatusChanged, isAppActivation } from '../slices/device';
import { journalLocked, journalUnlocked, selectNeedsScreenProtection } from '../slices/lock';
import type { ListenerContext } from '../types';

function registerRelockListeners({ startListening, dispatch, services }: ListenerContext): void {
  let backgroundedAt: ClockReading | null = null;

  const readClocks = (): ClockReading => ({
    wallMs: services.clock.getNowMs(),
    monotonicMs: services.clock.getMonotonicMs(),
  });

  // Synchronous, so that no frame is drawn between the activation and the lock.
  startListening({
    actionCreator: appStatusChanged,
    effect: ({ payload: status }) => {
      if (status === 'background') backgroundedAt ??= readClocks();
      if (status !== 'active' || backgroundedAt === null) return;
      if (shouldRelock(backgroundedAt, readClocks())) dispatch(journalLocked());
      backgroundedAt = null;
    },
  });

  // Android's passcode screen backgrounds the app, and the time spent there must not relock it.
  startListening({
    actionCreator: journalUnlocked,
    effect: () => {
      if (backgroundedAt !== null) backgroundedAt = readClocks();
    },
  });
}

function registerScreenProtectionListener({ startListening, services }: ListenerContext): void {
  // Runs on each activation, because Android may have replaced the activity and its window.
  startListening({
    predicate: (action, state, previousState) =>
      isAppActivation(action) ||
      selectNeedsScreenProtection(state) !== selectNeedsScreenProtection(previousState),
    effect: (_action, { getState }) =>
      services.screenProtection.setEnabled(selectNeedsScreenProtection(getState())),
  });
}

export function registerLockListeners(context: ListenerContext): void {
  registerRelockListeners(context);
  registerScreenProtectionListener(context);
}
