/** Recovery from a journal that cannot be opened. Endpoints need an open one, so these are thunks. */
import { parseRecoveryCode } from '../../domain/recoveryCode';
import { readBackupFile, type EncryptedBackup } from '../../usecases/backupFile';
import { openJournal } from '../slices/startup';
import type { AppThunk } from '../types';

import { restoreBackup, type RestoreOptions } from './restore';

export function openWithRecoveryCode(code: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { journal }) => {
    await journal.openWithKey(parseRecoveryCode(code));
    await dispatch(openJournal());
  };
}

export function startFresh(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { journal, searchIndex }) => {
    await searchIndex.deleteIndex();
    await journal.startFresh();
    await dispatch(openJournal());
  };
}

/** The unreadable journal is archived only after the backup has been validated. */
export function startFromBackup(
  request: EncryptedBackup & RestoreOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { journal, searchIndex, services }) => {
    await readBackupFile(services, request, async (backup) => {
      await searchIndex.deleteIndex();
      await journal.startFresh();
      await dispatch(restoreBackup(backup, request));
    });
    await dispatch(openJournal());
  };
}
