import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useListEarlierCycleEntryIdsQuery } from '../../store/api/reviews';
import type { StepRef } from '../../types/course';
import { EntryCards } from '../journal/EntryCards';

import { WritingPart } from './WritingPart';

interface EarlierCycleEntriesProps {
  step: StepRef;
}

export function EarlierCycleEntries({ step }: EarlierCycleEntriesProps): ReactNode {
  const { t } = useTranslation();
  const { currentData: entryIds = [] } = useListEarlierCycleEntryIdsQuery(step);
  if (entryIds.length === 0) return null;

  return (
    <WritingPart icon="time-outline" title={t('review.earlierCycles')}>
      <EntryCards entryIds={entryIds} isNested />
    </WritingPart>
  );
}
