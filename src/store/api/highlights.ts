import { api, privateApi } from './baseApis';
import { defineMutation, definePrivateQuery, defineQuery } from './defineEndpoint';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import {
  deleteHighlight,
  listAllHighlights,
  listHighlightRanges,
  listStepHighlights,
  saveHighlight,
  type StepTextRef,
} from '../../database/highlights';
import type { Highlight } from '../../types/records';
import { AppError } from '../../utils/errors';

export const highlightApi = api.injectEndpoints({
  endpoints: (build) => ({
    listHighlightRanges: build.query(
      defineQuery(['Highlight'], ({ database }, step: StepTextRef) =>
        database.read((sql) => listHighlightRanges(sql, step)),
      ),
    ),
    saveHighlight: build.mutation(
      defineMutation(['Highlight'], ({ database }, highlight: Highlight) => {
        const length = highlight.note?.length ?? 0;
        if (length > MAX_NOTE_LENGTH) {
          throw new AppError('noteTooLong', `Note length ${length} exceeds ${MAX_NOTE_LENGTH}`);
        }
        return database.write((sql) => saveHighlight(sql, highlight));
      }),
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
