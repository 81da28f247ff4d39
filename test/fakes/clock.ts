import type { Clock } from '../../src/types/services/system';

import { createEmitter } from './emitter';

/** Time passes only through `advance` and `setTime`, independently of JavaScript timers. */
export function createFakeClock(initialTime: string, areTimersRunning = () => true) {
  let nowMs = new Date(initialTime).getTime();
  let monotonicMs = 0;
  const minuteEmitter = createEmitter();

  function moveTo(timeMs: number) {
    const isSameMinute = Math.floor(timeMs / 60_000) === Math.floor(nowMs / 60_000);
    nowMs = timeMs;
    if (!isSameMinute && areTimersRunning()) minuteEmitter.emit();
  }

  const clock: Clock = {
    getNowMs: () => nowMs,
    getMonotonicMs: () => monotonicMs,
    addMinuteListener: minuteEmitter.addListener,
  };
  return {
    ...clock,
    advance(durationMs: number) {
      monotonicMs += durationMs;
      moveTo(nowMs + durationMs);
    },
    /** Sets the wall clock alone. A time without an offset is local time. */
    setTime: (time: string) => moveTo(new Date(time).getTime()),
    handleProcessExit: minuteEmitter.removeAllListeners,
  };
}
