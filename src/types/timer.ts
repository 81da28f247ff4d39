import type { BACKGROUND_SOUNDS, BELLS } from '../constants/timer';

export type Bell = (typeof BELLS)[number];

export type BackgroundSound = (typeof BACKGROUND_SOUNDS)[number];

export interface TimerPreferences {
  startBell: Bell | null;
  intervalBell: Bell | null;
  endBell: Bell;
  intervalMinutes: number;
  startDelaySec: number;
  sound: BackgroundSound;
  /** The background sound's volume, from 0 to 1. */
  volume: number;
}
