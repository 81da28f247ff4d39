import type { BACKGROUND_SOUNDS, BELLS } from '../constants/timer';

import type { StepRef } from './course';
import type { LocalDate } from './time';

export type Bell = (typeof BELLS)[number];

export type BellKind = 'start' | 'interval' | 'end';

export type BackgroundSound = (typeof BACKGROUND_SOUNDS)[number];

interface BellSettings {
  startBell: Bell | null;
  intervalBell: Bell | null;
  endBell: Bell;
  intervalMinutes: number;
  startDelaySec: number;
}

export interface SoundSettings {
  sound: BackgroundSound;
  /** The background sound's volume, from 0 to 1. */
  volume: number;
}

export type TimerPreferences = BellSettings & SoundSettings;

/** The values that are fixed when a practice begins. */
export interface TimerPlan extends BellSettings {
  sessionId: string;
  step: StepRef;
  cycleNumber: number;
  localDate: LocalDate;
  /** When the start delay is due to end, in epoch milliseconds. */
  startedAt: number;
  plannedSec: number;
}

export type TimerStatus = 'preparing' | 'running' | 'paused' | 'finished' | 'overtime';

export type PauseReason = 'user' | 'interruption';

export interface Timer {
  plan: TimerPlan;
  status: TimerStatus;
  pauseReason: PauseReason | null;
  /** Whether the user chose "Keep sitting" after the end bell. */
  isExtended: boolean;
  /** The practised time at `updatedAtMs`. It is negative during the start delay. */
  elapsedMs: number;
  updatedAtMs: number;
  /** The index in `getBellSchedule` of the first bell that has not been due yet. */
  nextBellIndex: number;
}
