import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '../theme';

const SLIDE: WithTimingConfig = { duration: durationsMs.sheet, easing: Easing.out(Easing.cubic) };
const FADE: WithTimingConfig = {
  duration: durationsMs.reducedMotion,
  reduceMotion: ReduceMotion.Never,
};

export interface SheetController {
  /** 0 when the sheet is off screen, 1 when it is fully open. */
  openRatio: SharedValue<number>;
  /** Animates the sheet out, then calls `onClose`. */
  dismiss: () => void;
}

/** Opens a `Sheet` on mount. The parent unmounts it in `onClose`. */
export function useSheet(onClose: () => void): SheetController {
  const openRatio = useSharedValue(0);
  const timing = useReducedMotion() ? FADE : SLIDE;

  useEffect(() => openRatio.set(withTiming(1, timing)), [openRatio, timing]);

  function dismiss(): void {
    openRatio.set(
      withTiming(0, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  }

  return { openRatio, dismiss };
}
