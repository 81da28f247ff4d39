import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import type { PickedFile } from '../types/services/storage';
import { getErrorDetails } from '../utils/errors';

interface BackupPicker {
  file: PickedFile | null;
  pickFile: () => void;
  clearFile: () => void;
}

/** Call it above `LockGate`: on Android the journal can lock while the system picker is open. */
export function useBackupPicker(): BackupPicker {
  const { files } = useServices();
  const { showError } = useToast();
  const [file, setFile] = useState<PickedFile | null>(null);

  useEffect(() => () => void file?.release(), [file]);

  function pickFile(): void {
    files.pickFile().then(setFile, (error: unknown) => showError(getErrorDetails(error)));
  }

  return { file, pickFile, clearFile: () => setFile(null) };
}
