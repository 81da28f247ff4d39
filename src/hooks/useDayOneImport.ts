import { useState } from 'react';

import { useImportEntriesMutation, usePrepareImportMutation } from '../store/api/imports';
import type { ErrorCode } from '../types/errors';
import type { ImportedEntry, ImportSummary } from '../types/import';

import { useCancellableTask } from './useCancellableTask';

type ImportState =
  | { phase: 'start' }
  | { phase: 'preview'; summary: ImportSummary; entries: ImportedEntry[] }
  | { phase: 'done'; addedCount: number };

export interface DayOneImport {
  state: ImportState;
  /** Why the latest action failed. */
  errorCode: ErrorCode | null;
  progressRatio: number | null;
  chooseFile: () => Promise<void>;
  confirmImport: () => Promise<void>;
  cancelTask: () => void;
}

export function useDayOneImport(): DayOneImport {
  const [state, setState] = useState<ImportState>({ phase: 'start' });
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const [prepareImport] = usePrepareImportMutation();
  const [importEntries] = useImportEntriesMutation();
  const { progressRatio, runTask, cancelTask } = useCancellableTask(({ code }) =>
    setErrorCode(code),
  );

  async function chooseFile(): Promise<void> {
    setErrorCode(null);
    setState({ phase: 'start' });
    let entries: ImportedEntry[] = [];
    const summary = await runTask((onProgress) =>
      prepareImport({ onProgress, onEntries: (newEntries) => (entries = newEntries) }),
    );
    if (summary) setState({ phase: 'preview', summary, entries });
  }

  async function confirmImport(): Promise<void> {
    if (state.phase !== 'preview') return;
    setErrorCode(null);
    const { entries } = state;
    const addedCount = await runTask((onProgress) => importEntries({ entries, onProgress }));
    if (addedCount !== null) setState({ phase: 'done', addedCount });
  }

  return { state, errorCode, progressRatio, chooseFile, confirmImport, cancelTask };
}
