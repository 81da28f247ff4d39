import type { SerializedError } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { createEntryDraft, toEntryDraft } from '../domain/entryDraft';
import { useGetEntryQuery } from '../store/api/entries';
import { useAppSelector } from '../store/hooks';
import { selectIsLocked } from '../store/slices/lock';
import type { ErrorDetails } from '../types/errors';
import type { EntryDraft } from '../types/journal';
import type { RootStackParamList } from '../types/navigation';

import { useProgress } from './useProgress';

interface InitialDraft {
  /** `null` until an existing entry is loaded. It never changes after that, even on locking. */
  draft: EntryDraft | null;
  error?: ErrorDetails | SerializedError;
  refetch: () => void;
}

export function useInitialDraft({
  entryId,
  step,
  sessionId,
}: RootStackParamList['Editor']): InitialDraft {
  const { clock, random } = useServices();
  const { progress, today } = useProgress();
  const isLocked = useAppSelector(selectIsLocked);
  const [draft, setDraft] = useState(() => {
    if (entryId !== undefined) return null;
    return createEntryDraft({
      id: random.createUuid(),
      createdAt: clock.getNowMs(),
      localDate: today,
      cycleNumber: progress.cycleNumber,
      step,
      sessionId,
    });
  });
  const shouldLoad = entryId !== undefined && draft === null && !isLocked;
  const { currentData: entry, error, refetch } = useGetEntryQuery(shouldLoad ? entryId : skipToken);

  if (shouldLoad && entry) setDraft(toEntryDraft(entry));
  return { draft, error, refetch };
}
