import { appStatusChanged } from '../slices/device';
import { journalLocked } from '../slices/lock';
import type { ListenerContext } from '../types';

const RELOCK_TIMEOUT_MS = 60_000;

export function registerLockListeners({
  startListening,
  dispatch,
  services,
}: ListenerContext): void {
  let backgroundedAtMs: number | null = null;

  startListening({
    actionCreator: appStatusChanged,
    effect: ({ payload: status }) => {
      const nowMs = services.clock.getNowMs();
      if (status === 'background') backgroundedAtMs ??= nowMs;
      if (status !== 'active' || backgroundedAtMs === null) return;
      if (nowMs - backgroundedAtMs >= RELOCK_TIMEOUT_MS) dispatch(journalLocked());
      backgroundedAtMs = null;
    },
  });
}
