import { z } from 'zod';

import {
  BACKGROUND_SOUNDS,
  BELLS,
  MAX_INTERVAL_MINUTES,
  MAX_START_DELAY_SEC,
} from '../constants/timer';
import type { TimerPreferences } from '../types/timer';

export const DEFAULT_TIMER_PREFERENCES: TimerPreferences = {
  startBell: 'singing_bowl',
  intervalBell: null,
  endBell: 'temple_bell',
  intervalMinutes: 5,
  startDelaySec: 0,
  sound: 'none',
  volume: 0.5,
};

const defaults = DEFAULT_TIMER_PREFERENCES;

const preferencesSchema = z
  .object({
    startBell: z.enum(BELLS).nullable().catch(defaults.startBell),
    intervalBell: z.enum(BELLS).nullable().catch(defaults.intervalBell),
    endBell: z.enum(BELLS).catch(defaults.endBell),
    intervalMinutes: z.int().min(1).max(MAX_INTERVAL_MINUTES).catch(defaults.intervalMinutes),
    startDelaySec: z.int().min(0).max(MAX_START_DELAY_SEC).catch(defaults.startDelaySec),
    sound: z.enum(BACKGROUND_SOUNDS).catch(defaults.sound),
    volume: z.number().min(0).max(1).catch(defaults.volume),
  })
  .catch(defaults);

/** Never throws: each missing or invalid field of `value` gets its default. */
export function parseTimerPreferences(value: unknown): TimerPreferences {
  return preferencesSchema.parse(value);
}
