import type { SerializedError } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';

import { resolveExportScope } from '../domain/exportScope';
import { useGetExportSummaryQuery } from '../store/api/exports';
import { useListTagsQuery } from '../store/api/tags';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/selectors';
import type { ErrorDetails } from '../types/errors';
import type { ExportChoices, ExportSelection, ExportSummary } from '../types/export';
import type { TagSummary } from '../types/journal';

const WHOLE_JOURNAL: ExportSelection = { scope: { kind: 'all' }, includesNotes: true };

const EMPTY_SUMMARY: ExportSummary = {
  entryCount: 0,
  noteCount: 0,
  monthCount: 0,
  firstDate: null,
  lastDate: null,
};

interface ExportSelectionQuery {
  isLoading: boolean;
  error: ErrorDetails | SerializedError | undefined;
  refetch: () => void;
  tags: TagSummary[];
  /** `null` for a tag scope in a journal without tags. */
  selection: ExportSelection | null;
  /** Keeps its previous value while a new selection is being counted. */
  summary: ExportSummary;
}

/** Completes the user's `choices` with defaults from the journal, and counts what they select. */
export function useExportSelection(choices: ExportChoices): ExportSelectionQuery {
  const today = useAppSelector(selectToday);
  const tagsQuery = useListTagsQuery();
  const journalQuery = useGetExportSummaryQuery(WHOLE_JOURNAL);
  const tags = tagsQuery.data ?? [];
  const scope = resolveExportScope(choices, {
    firstDate: journalQuery.data?.firstDate ?? today,
    today,
    tagIds: tags.map(({ id }) => id),
  });
  const selection = scope && { scope, includesNotes: choices.includesNotes };
  const summaryQuery = useGetExportSummaryQuery(selection ?? skipToken);
  const failedQueries = [tagsQuery, journalQuery, summaryQuery].filter(({ isError }) => isError);

  return {
    isLoading: !tagsQuery.data || !journalQuery.data,
    error: failedQueries[0]?.error,
    refetch: () => failedQueries.forEach((query) => void query.refetch()),
    tags,
    selection,
    summary: (selection && summaryQuery.data) ?? EMPTY_SUMMARY,
  };
}
