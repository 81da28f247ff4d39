import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { useDeleteHighlightMutation, useSaveHighlightMutation } from '../store/api/highlights';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/selectors';
import type { ErrorDetails } from '../types/errors';
import type { Highlight } from '../types/records';

interface HighlightDraft {
  draft: Highlight;
  changeDraft: (changes: Partial<Highlight>) => void;
  /** Both resolve whether they succeeded, and show a failure themselves. */
  saveDraft: () => Promise<boolean>;
  deleteDraft: () => Promise<boolean>;
}

/** Edits a highlight. Unsaved changes are also saved on unmount and when the app's status changes. */
export function useHighlightDraft(highlight: Highlight): HighlightDraft {
  const { clock, lifecycle } = useServices();
  const { showError } = useToast();
  const today = useAppSelector(selectToday);
  const [saveHighlight] = useSaveHighlightMutation();
  const [deleteHighlight] = useDeleteHighlightMutation();
  const [draft, setDraft] = useState(highlight);
  const unsavedDraftRef = useRef<Highlight | null>(null);

  function changeDraft(changes: Partial<Highlight>): void {
    unsavedDraftRef.current = { ...draft, ...changes };
    setDraft(unsavedDraftRef.current);
  }

  async function awaitWrite(write: Promise<void>): Promise<boolean> {
    const unsavedDraft = unsavedDraftRef.current;
    unsavedDraftRef.current = null;
    try {
      await write;
      return true;
    } catch (error) {
      unsavedDraftRef.current ??= unsavedDraft;
      showError(error as ErrorDetails);
      return false;
    }
  }

  async function saveDraft(): Promise<boolean> {
    const unsavedDraft = unsavedDraftRef.current;
    if (!unsavedDraft) return true;
    const note = unsavedDraft.note?.trim() || null;
    // A first note counts as written today, however old its highlight is.
    const localDate = note !== null && highlight.note === null ? today : highlight.localDate;
    const updatedAt = clock.getNowMs();
    return awaitWrite(saveHighlight({ ...unsavedDraft, note, localDate, updatedAt }).unwrap());
  }

  const saveInBackground = useEffectEvent(() => void saveDraft());
  useEffect(() => {
    const removeListener = lifecycle.addStatusListener(() => saveInBackground());
    return () => {
      removeListener();
      saveInBackground();
    };
  }, [lifecycle]);

  return {
    draft,
    changeDraft,
    saveDraft,
    deleteDraft: () => awaitWrite(deleteHighlight(highlight.id).unwrap()),
  };
}
