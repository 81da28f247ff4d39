import {
  deletePracticeSession,
  getPracticeTotal,
  savePracticeSession,
} from '../../database/practiceSessions';
import type { PracticeSession } from '../../types/records';
import type { LocalDate } from '../../types/time';

import { api } from './baseApis';
import { defineMutation, defineQuery } from './defineEndpoint';

export const practiceApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPracticeTotal: build.query(
      defineQuery(['Practice'], ({ database }, date: LocalDate) =>
        database.read((sql) => getPracticeTotal(sql, date)),
      ),
    ),
    savePracticeSession: build.mutation(
      defineMutation(['Practice'], ({ database }, session: PracticeSession) =>
        database.write((sql) => savePracticeSession(sql, session)),
      ),
    ),
    deletePracticeSession: build.mutation(
      defineMutation(['Practice'], ({ database }, sessionId: string) =>
        database.write((sql) => deletePracticeSession(sql, sessionId)),
      ),
    ),
  }),
});

export const {
  useGetPracticeTotalQuery,
  useSavePracticeSessionMutation,
  useDeletePracticeSessionMutation,
} = practiceApi;
