import { getBackupPreferences } from '../../database/backup';
import type { Database } from '../../database/database';
import { getLockOn, saveLockOn } from '../../database/privacy';
import { findProgress, saveProgress } from '../../database/progress';
import { parseBackupPreferences, type BackupPreferences } from '../../domain/backupPreferences';
import { mergeJournal } from '../../usecases/mergeJournal';
import { lockSettingChanged } from '../slices/lock';
import { remindersRestored } from '../slices/reminders';
import { settingsChanged } from '../slices/settings';
import { timerPreferencesRestored } from '../slices/timer';
import type { AppThunk, RootState } from '../types';

export interface RestoreOptions {
  /** Whether the restored progress and settings replace the local ones. */
  shouldAdoptProgress: boolean;
  /** Called with the share of records merged, from 0 to 1. */
  onProgress: (ratio: number) => void;
}

export function selectBackupPreferences(state: RootState): BackupPreferences {
  return { settings: state.settings, reminders: state.reminders, timer: state.timer.preferences };
}

export function adoptPreferences({ settings, reminders, timer }: BackupPreferences): AppThunk {
  return (dispatch) => {
    dispatch(settingsChanged(settings));
    dispatch(remindersRestored(reminders));
    dispatch(timerPreferencesRestored(timer));
  };
}

/** Merges `source` into the open journal. It can switch the lock on, but never off. */
export function restoreJournal(
  source: Database,
  { shouldAdoptProgress, onProgress }: RestoreOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { journal, services }) => {
    const { database } = journal.getOpenJournal();
    // First, so that an interrupted restore leaves no locked writing in an unlocked journal.
    if ((await source.read(getLockOn)) && !(await database.read(getLockOn))) {
      await database.write((sql) => saveLockOn(sql, true));
      dispatch(lockSettingChanged(true));
    }
    await mergeJournal(source, database, { nowMs: services.clock.getNowMs(), onProgress });
    const progress = await source.read(findProgress);
    if (shouldAdoptProgress && progress) await database.write((sql) => saveProgress(sql, progress));
  };
}

/** `restoreJournal` for a backup file, which also carries preferences. */
export function restoreBackup(backup: Database, options: RestoreOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const storedPreferences = await backup.read(getBackupPreferences);
    const preferences = parseBackupPreferences(storedPreferences, getState().settings);
    await dispatch(restoreJournal(backup, options));
    if (options.shouldAdoptProgress) dispatch(adoptPreferences(preferences));
  };
}
