import type { ReactNode } from 'react';

import { NoteSheet } from './NoteSheet';
import type { StepTextRef } from '../../database/highlights';
import {
  containsRange,
  joinStepText,
  listParagraphs,
  locateHighlight,
} from '../../domain/highlights';
import { useListStepHighlightsQuery } from '../../store/api/highlights';
import type { Step } from '../../types/course';
import { ErrorBanner } from '../common/ErrorBanner';

interface HighlightEditorProps {
  step: Step;
  stepTextRef: StepTextRef;
  highlightId: string;
  onClose: () => void;
}

/** Loads a highlight with its note, and opens its sheet. */
export function HighlightEditor({
  step,
  stepTextRef,
  highlightId,
  onClose,
}: HighlightEditorProps): ReactNode {
  const { currentData: highlights, error, refetch } = useListStepHighlightsQuery(stepTextRef);
  const highlight = highlights?.find(({ id }) => id === highlightId);
  if (!highlight) return error && <ErrorBanner onRetry={refetch} />;
  const location = locateHighlight(joinStepText(step), highlight);

  return (
    <NoteSheet
      key={highlightId}
      highlight={{ ...highlight, ...location }}
      paragraph={listParagraphs(step).find(
        (paragraph) => location && containsRange(paragraph, location),
      )}
      onClose={onClose}
    />
  );
}
