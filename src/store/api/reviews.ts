import { listEntriesById } from '../../database/entrySummaries';
import { getReview, listEarlierCycleEntryIds } from '../../database/reviews';
import type { StepRef } from '../../types/course';

import { api, privateApi } from './baseApis';
import { definePrivateQuery, defineQuery } from './defineEndpoint';

export const reviewApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReview: build.query(
      defineQuery(['Progress', 'Practice', 'Entry'], ({ database }, reviewStep: StepRef) =>
        database.read((sql) => getReview(sql, reviewStep)),
      ),
    ),
    listEarlierCycleEntryIds: build.query(
      defineQuery(['Progress', 'Entry'], ({ database }, step: StepRef) =>
        database.read((sql) => listEarlierCycleEntryIds(sql, step)),
      ),
    ),
  }),
});

export const { useGetReviewQuery, useListEarlierCycleEntryIdsQuery } = reviewApi;

export const reviewQueries = privateApi.injectEndpoints({
  endpoints: (build) => ({
    listEntriesById: build.query(
      definePrivateQuery(['Entry', 'Tag'], ({ database }, entryIds: string[]) =>
        database.read((sql) => listEntriesById(sql, entryIds)),
      ),
    ),
  }),
});

export const { useListEntriesByIdQuery } = reviewQueries;
