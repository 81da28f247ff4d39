import { purgeExports } from '../../usecases/exportJournal';
import { journalOpened } from '../events';
import type { ListenerContext } from '../types';

/** Deletes the unencrypted files that an earlier process has left. */
export function registerExportListeners({ startListening, services }: ListenerContext): void {
  startListening({ actionCreator: journalOpened, effect: () => purgeExports(services) });
}
