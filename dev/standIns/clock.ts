import { MS_PER_MINUTE, MS_PER_SECOND } from '../../src/constants/time';
import type { Clock } from '../../src/types/services/system';
import { createEmitter } from '../../test/fakes/emitter';

const OFFSET_ITEM_NAME = 'clockOffsetMs';

export interface PreviewClock extends Clock {
  advance(durationMs: number): void;
}

/** The browser's clock plus an offset, which survives a reload. */
export function createPreviewClock(shutdownSignal: AbortSignal): PreviewClock {
  const minuteEmitter = createEmitter();
  const getOffsetMs = (): number => Number(localStorage.getItem(OFFSET_ITEM_NAME));
  const getNowMs = (): number => Date.now() + getOffsetMs();
  let previousMinute = 0;

  function emitNewMinute(): void {
    const minute = Math.floor(getNowMs() / MS_PER_MINUTE);
    if (minute !== previousMinute) minuteEmitter.emit();
    previousMinute = minute;
  }

  const intervalId = setInterval(emitNewMinute, MS_PER_SECOND);
  shutdownSignal.addEventListener('abort', () => clearInterval(intervalId));
  return {
    getNowMs,
    getMonotonicMs: () => performance.now(),
    addMinuteListener: minuteEmitter.addListener,
    advance(durationMs) {
      localStorage.setItem(OFFSET_ITEM_NAME, String(getOffsetMs() + durationMs));
      emitNewMinute();
    },
  };
}
