import {
  getDayRecords,
  listActiveYears,
  listMonthEntryIds,
  listYearActivity,
} from '../../database/activity';
import type { Month } from '../../domain/calendar';
import type { LocalDate } from '../../types/time';

import { privateApi } from './baseApis';
import { definePrivateQuery } from './defineEndpoint';

const ACTIVITY_TAGS = ['Progress', 'Practice', 'Entry', 'Highlight'] as const;

export const yearQueries = privateApi.injectEndpoints({
  endpoints: (build) => ({
    listActiveYears: build.query(
      definePrivateQuery(ACTIVITY_TAGS, ({ database }) => database.read(listActiveYears)),
    ),
    listYearActivity: build.query(
      definePrivateQuery(ACTIVITY_TAGS, ({ database }, year: number) =>
        database.read((sql) => listYearActivity(sql, year)),
      ),
    ),
    listMonthEntryIds: build.query(
      definePrivateQuery(['Entry'], ({ database }, month: Month) =>
        database.read((sql) => listMonthEntryIds(sql, month)),
      ),
    ),
    getDayRecords: build.query(
      definePrivateQuery(ACTIVITY_TAGS, ({ database }, date: LocalDate) =>
        database.read((sql) => getDayRecords(sql, date)),
      ),
    ),
  }),
});

export const {
  useListActiveYearsQuery,
  useListYearActivityQuery,
  useListMonthEntryIdsQuery,
  useGetDayRecordsQuery,
} = yearQueries;
