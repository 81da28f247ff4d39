import { MAX_NOTE_LENGTH } from '../../constants/limits';
import {
  deleteHighlight,
  findHighlight,
  listAllHighlights,
  listHighlightRanges,
  listStepHighlights,
  saveHighlight,
  type StepTextRef,
} from '../../database/highlights';
import type { Highlight } from '../../types/records';
import { AppError } from '../../utils/errors';

import { api, privateApi } from './baseApis';
import { defineMutation, definePrivateQuery, defineQuery } from './defineEndpoint';

export const highlightApi = api.injectEndpoints({
  endpoints: (build) => ({
    listHighlightRanges: build.query(
      defineQuery(['Highlight'], ({ database }, step: StepTextRef) =>
        database.read((sql) => listHighlightRanges(sql, step)),
      ),
    ),
    saveHighlight: build.mutation(
      defineMutation(['Highlight'], ({ database }, highlight: Highlight) =>
        database.write(async (sql) => {
          // A restore joins two versions of a note, and the result can exceed `MAX_NOTE_LENGTH`.
          const storedHighlight = await findHighlight(sql, highlight.id);
          const maxLength = Math.max(MAX_NOTE_LENGTH, storedHighlight?.note?.length ?? 0);
          const length = highlight.note?.length ?? 0;
          if (length > maxLength) {
            throw new AppError('noteTooLong', `Note length ${length} exceeds ${maxLength}`);
          }
          await saveHighlight(sql, highlight);
        }),
      ),
    ),
    deleteHighlight: build.mutation(
      defineMutation(['Highlight'], ({ database }, highlightId: string) =>
        database.write((sql) => deleteHighlight(sql, highlightId)),
      ),
    ),
  }),
});

export const { useListHighlightRangesQuery, useSaveHighlightMutation, useDeleteHighlightMutation } =
  highlightApi;

export const highlightQueries = privateApi.injectEndpoints({
  endpoints: (build) => ({
    listStepHighlights: build.query(
      definePrivateQuery(['Highlight'], ({ database }, step: StepTextRef) =>
        database.read((sql) => listStepHighlights(sql, step)),
      ),
    ),
    listAllHighlights: build.query(
      definePrivateQuery(['Highlight'], ({ database }) => database.read(listAllHighlights)),
    ),
  }),
});

export const { useListStepHighlightsQuery, useListAllHighlightsQuery } = highlightQueries;
