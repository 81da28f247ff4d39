import { z } from 'zod';

import { STEP_LANGUAGES, UI_LANGUAGES } from '../constants/languages';
import { MAX_DAY_START_HOUR, MAX_TARGET_MINUTES, MIN_TARGET_MINUTES } from '../constants/limits';
import { READING_SIZES, THEME_MODES } from '../constants/settings';
import type { Settings } from '../types/settings';

/** What a backup file carries besides the database. Their slices validate `reminders` and `timer`. */
export interface BackupPreferences {
  settings: Settings;
  reminders: unknown;
  timer: unknown;
}

/** Each missing or invalid setting takes its value from `fallback`. */
export function parseBackupPreferences(value: unknown, fallback: Settings): BackupPreferences {
  const targetMinutes = z.int().min(MIN_TARGET_MINUTES).max(MAX_TARGET_MINUTES);
  const settings = z.object({
    stepLanguage: z.enum(STEP_LANGUAGES).nullable().catch(fallback.stepLanguage),
    uiLanguage: z.enum(UI_LANGUAGES).nullable().catch(fallback.uiLanguage),
    targetMinutes: targetMinutes.catch(fallback.targetMinutes),
    dayStartHour: z.int().min(0).max(MAX_DAY_START_HOUR).catch(fallback.dayStartHour),
    themeMode: z.enum(THEME_MODES).catch(fallback.themeMode),
    readingSize: z.enum(READING_SIZES).catch(fallback.readingSize),
  });
  const sliceState = z.looseObject({}).catch({});
  return z
    .object({ settings: settings.catch(fallback), reminders: sliceState, timer: sliceState })
    .parse(value);
}
