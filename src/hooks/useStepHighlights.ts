import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import type { HighlightRange, StepTextRef } from '../database/highlights';
import { containsRange, joinStepText, locateHighlight, type Passage } from '../domain/highlights';
import { useListHighlightRangesQuery, useSaveHighlightMutation } from '../store/api/highlights';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/selectors';
import type { Step } from '../types/course';

import { useLock } from './useLock';

interface StepHighlights {
  stepTextRef: StepTextRef;
  /** The highlights whose passage is in the current text, at its current offsets. */
  ranges: HighlightRange[];
  /** The highlights with a note whose passage is no longer in the text. */
  detachedNoteIds: string[];
  openHighlightId: string | null;
  highlightParagraph: (paragraph: Passage) => Promise<void>;
  openHighlight: (highlightId: string) => Promise<void>;
  closeHighlight: () => void;
}

export function useStepHighlights(step: Step): StepHighlights {
  const { clock, haptics, random } = useServices();
  const { showError } = useToast();
  const { isLocked, unlockJournal } = useLock();
  const today = useAppSelector(selectToday);
  const stepTextRef = { series: step.series, number: step.number, language: step.language };
  const { currentData: storedRanges = [] } = useListHighlightRangesQuery(stepTextRef);
  const [saveHighlight] = useSaveHighlightMutation();
  const [openHighlightId, setOpenHighlightId] = useState<string | null>(null);

  const ranges: HighlightRange[] = [];
  const detachedNoteIds: string[] = [];
  for (const storedRange of storedRanges) {
    const location = locateHighlight(joinStepText(step), storedRange);
    if (location) ranges.push({ ...storedRange, ...location });
    else if (storedRange.hasNote) detachedNoteIds.push(storedRange.id);
  }

  async function openHighlight(highlightId: string): Promise<void> {
    if (!isLocked || (await unlockJournal())) setOpenHighlightId(highlightId);
  }

  async function highlightParagraph(paragraph: Passage): Promise<void> {
    haptics.play('impact');
    const existingRange = ranges.find((range) => containsRange(range, paragraph));
    if (existingRange) return openHighlight(existingRange.id);
    if (isLocked && !(await unlockJournal())) return;
    const id = random.createUuid();
    await saveHighlight({
      id,
      series: step.series,
      stepNumber: step.number,
      language: step.language,
      start: paragraph.start,
      end: paragraph.end,
      quotedText: paragraph.text,
      color: 'yellow',
      note: null,
      createdAt: clock.getNowMs(),
      updatedAt: clock.getNowMs(),
      localDate: today,
    })
      .unwrap()
      .then(() => setOpenHighlightId(id), showError);
  }

  return {
    stepTextRef,
    ranges,
    detachedNoteIds,
    openHighlightId,
    highlightParagraph,
    openHighlight,
    closeHighlight: () => setOpenHighlightId(null),
  };
}
