import { MS_PER_MINUTE } from '../constants/time';
import type { Clock } from '../types/services/system';

export const clock: Clock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  addMinuteListener(listener) {
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleTick(): void {
      const delayMs = MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE);
      timeoutId = setTimeout(() => {
        scheduleTick();
        listener();
      }, delayMs);
    }

    scheduleTick();
    return () => clearTimeout(timeoutId);
  },
};
