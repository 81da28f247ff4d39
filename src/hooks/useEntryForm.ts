import { useEffect, useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { useServices } from '../contexts/ServicesContext';
import { entryMutations } from '../store/api/entries';
import { dataChanged } from '../store/events';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsLocked } from '../store/slices/lock';
import type { ErrorDetails } from '../types/errors';
import type { EntryDraft } from '../types/journal';
import { createAutosaver, type Autosaver } from '../usecases/autosaver';

/** `empty` is a draft without text, which the journal does not list. */
type SaveStatus = 'empty' | 'unsaved' | 'saved';

export interface EntryForm extends Pick<Autosaver, 'flushChanges' | 'discardChanges'> {
  control: Control<EntryDraft>;
  saveStatus: SaveStatus;
  /** Set from a failed save until the next successful one. */
  saveError: Partial<ErrorDetails> | null;
  getDraft: () => EntryDraft;
  updateDraft: (changes: Partial<EntryDraft>) => void;
}

/** Holds a draft, and saves it periodically, on leaving the foreground, on locking and on unmount. */
export function useEntryForm(initialDraft: EntryDraft): EntryForm {
  const { lifecycle } = useServices();
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);
  const { control, getValues, setValues } = useForm({ defaultValues: initialDraft });
  const [saveError, setSaveError] = useState<EntryForm['saveError']>(null);
  const [saveStatus, setSaveStatus] = useState<SaveStatus>(
    initialDraft.originalHtml === null ? 'empty' : 'saved',
  );
  const isEditedRef = useRef(false);
  const [{ markDirty, flushChanges, discardChanges }] = useState(() =>
    createAutosaver({
      save() {
        const { saveEntryDraft } = entryMutations.endpoints;
        return dispatch(saveEntryDraft.initiate(getValues(), { track: false })).unwrap();
      },
      onSaved(isListed, isDirty) {
        setSaveError(null);
        if (!isDirty) setSaveStatus(isListed ? 'saved' : 'empty');
      },
      onFailed: (error) => setSaveError(error as Partial<ErrorDetails>),
    }),
  );

  useEffect(() => lifecycle.addStatusListener(flushChanges), [lifecycle, flushChanges]);

  useEffect(() => {
    if (isLocked) void flushChanges();
  }, [isLocked, flushChanges]);

  useEffect(() => {
    async function closeDraft(): Promise<void> {
      if (!isEditedRef.current) return;
      await flushChanges();
      dispatch(dataChanged(['Entry', 'Tag']));
    }
    return () => void closeDraft();
  }, [dispatch, flushChanges]);

  function updateDraft(changes: Partial<EntryDraft>): void {
    setValues(changes);
    isEditedRef.current = true;
    setSaveStatus('unsaved');
    markDirty();
    // The last keystroke can arrive after the app has left the foreground, where timers stop.
    if (lifecycle.getStatus() !== 'active') void flushChanges();
  }

  return {
    control,
    saveStatus,
    saveError,
    getDraft: getValues,
    updateDraft,
    flushChanges,
    discardChanges,
  };
}
