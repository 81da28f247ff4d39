import { deleteTemporaryBackups } from '../../usecases/backupFile';
import { saveKeyCopies } from '../../usecases/journalKey';
import { getErrorDetails } from '../../utils/errors';
import { journalOpened } from '../events';
import { keyBackupFailed } from '../slices/startup';
import type { ListenerContext } from '../types';

export function registerBackupListeners(context: ListenerContext): void {
  const { startListening, dispatch, services, journal } = context;

  startListening({
    actionCreator: journalOpened,
    effect: async () => {
      const { keyId, key } = journal.getOpenJournal();
      try {
        await saveKeyCopies(services, keyId, key);
      } catch (error) {
        dispatch(keyBackupFailed(getErrorDetails(error)));
      }
    },
  });

  startListening({
    actionCreator: journalOpened,
    effect: () => deleteTemporaryBackups(services.files),
  });
}
