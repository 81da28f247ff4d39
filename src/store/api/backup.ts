import { getLastBackupAt } from '../../database/privacy';
import { toLocalDate } from '../../domain/localDate';
import { parseRecoveryCode } from '../../domain/recoveryCode';
import { readBackupFile, shareBackupFile, type EncryptedBackup } from '../../usecases/backupFile';
import { recoverEarlierJournal } from '../../usecases/earlierJournal';
import { isNearBackupQuota, listEarlierDirectories } from '../../usecases/journalFiles';
import { DATA_TAGS, dataChanged } from '../events';
import {
  restoreBackup,
  restoreJournal,
  selectBackupPreferences,
  type RestoreOptions,
} from '../thunks/restore';
import type { AppDispatch, AppThunk } from '../types';

import { api } from './baseApis';
import { definePrivateMutation, defineQuery } from './defineEndpoint';

/** The lock, the records and the progress are committed in turn, so a failure may leave changes. */
async function runRestore(dispatch: AppDispatch, restore: AppThunk<Promise<void>>): Promise<void> {
  try {
    await dispatch(restore);
  } catch (error) {
    dispatch(dataChanged(DATA_TAGS));
    throw error;
  }
}

export const backupApi = api.injectEndpoints({
  endpoints: (build) => ({
    getBackupStatus: build.query(
      defineQuery(['Privacy', 'Entry'], async ({ database, services }) => {
        const lastBackupAt = await database.read(getLastBackupAt);
        return {
          lastBackupDate: lastBackupAt === null ? null : toLocalDate(new Date(lastBackupAt)),
          isNearQuota: await isNearBackupQuota(services),
          hasEarlierJournal: (await listEarlierDirectories(services.files)).length > 0,
        };
      }),
    ),
    shareBackup: build.mutation(
      definePrivateMutation(['Privacy'], ({ database, services, getState }, passphrase: string) =>
        shareBackupFile(services, database, passphrase, selectBackupPreferences(getState())),
      ),
    ),
    restoreBackup: build.mutation(
      definePrivateMutation(
        DATA_TAGS,
        ({ services, dispatch }, request: EncryptedBackup & RestoreOptions) =>
          readBackupFile(services, request, (backup) =>
            runRestore(dispatch, restoreBackup(backup, request)),
          ),
      ),
    ),
    recoverEarlierJournal: build.mutation(
      definePrivateMutation(
        DATA_TAGS,
        ({ services, dispatch }, request: { code: string } & RestoreOptions) =>
          recoverEarlierJournal(services, parseRecoveryCode(request.code), (earlierJournal) =>
            runRestore(dispatch, restoreJournal(earlierJournal, request)),
          ),
      ),
    ),
  }),
});

export const {
  useGetBackupStatusQuery,
  useShareBackupMutation,
  useRestoreBackupMutation,
  useRecoverEarlierJournalMutation,
} = backupApi;
