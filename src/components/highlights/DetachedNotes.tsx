import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StepTextRef } from '../../database/highlights';
import { useListStepHighlightsQuery } from '../../store/api/highlights';
import { WritingPart } from '../reader/WritingPart';

import { HighlightCard } from './HighlightCard';

interface DetachedNotesProps {
  stepTextRef: StepTextRef;
  noteIds: string[];
  onOpenHighlight: (highlightId: string) => void;
}

/** The notes whose passages a later edition of the step no longer has. */
export function DetachedNotes({
  stepTextRef,
  noteIds,
  onOpenHighlight,
}: DetachedNotesProps): ReactNode {
  const { t } = useTranslation();
  const { currentData: highlights = [] } = useListStepHighlightsQuery(stepTextRef);

  return (
    <WritingPart icon="chatbox-ellipses-outline" title={t('highlights.detachedNotes')}>
      {highlights
        .filter(({ id }) => noteIds.includes(id))
        .map((highlight) => (
          <HighlightCard
            key={highlight.id}
            highlight={highlight}
            isNested
            onPress={() => onOpenHighlight(highlight.id)}
          />
        ))}
    </WritingPart>
  );
}
