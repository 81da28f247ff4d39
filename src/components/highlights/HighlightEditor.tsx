import { useState, type ReactNode } from 'react';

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

import { NoteSheet } from './NoteSheet';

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
  const storedHighlight = highlights?.find(({ id }) => id === highlightId);
  // Locking purges the query, which must not unmount a sheet with unsaved text.
  const [highlight, setHighlight] = useState(storedHighlight);
  if (storedHighlight && storedHighlight !== highlight) setHighlight(storedHighlight);
  if (!highlight) return error && <ErrorBanner onRetry={refetch} />;
  const location = locateHighlight(joinStepText(step), highlight);

  return (
    <NoteSheet
      highlight={{ ...highlight, ...location }}
      paragraph={listParagraphs(step).find(
        (paragraph) => location && containsRange(paragraph, location),
      )}
      onClose={onClose}
    />
  );
}
