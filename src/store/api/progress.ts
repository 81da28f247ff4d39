import { getCourseTotals } from '../../database/courseTotals';
import {
  findProgress,
  getProgress,
  getUnusedCycleNumber,
  saveProgress,
} from '../../database/progress';
import { listDoneStepIndexes, listStepDoneDates } from '../../database/stepsDone';
import { createProgress, setPosition, startCycle } from '../../domain/progress';
import type { Series, StepRef } from '../../types/course';
import type { LocalDate } from '../../types/time';
import {
  canMarkYesterday,
  markStepDone,
  markStepDoneYesterday,
  undoMarkDone,
} from '../../usecases/markSteps';
import { getToday } from '../selectors';

import { api } from './baseApis';
import { defineMutation, defineQuery } from './defineEndpoint';

export const progressApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProgress: build.query(
      defineQuery(['Progress'], ({ database }) => database.read(findProgress)),
    ),
    getCanMarkYesterday: build.query(
      defineQuery(['Progress'], ({ database }, today: LocalDate) =>
        database.read((sql) => canMarkYesterday(sql, today)),
      ),
    ),
    listStepDoneDates: build.query(
      defineQuery(['Progress'], ({ database }, step: StepRef) =>
        database.read((sql) => listStepDoneDates(sql, step)),
      ),
    ),
    listDoneStepIndexes: build.query(
      defineQuery(['Progress'], ({ database }) => database.read(listDoneStepIndexes)),
    ),
    getCourseTotals: build.query(
      defineQuery(['Progress', 'Practice', 'Entry'], ({ database }) =>
        database.read(getCourseTotals),
      ),
    ),
    startCourse: build.mutation(
      defineMutation(['Progress'], ({ database, services }, step: StepRef) =>
        database.write((sql) => saveProgress(sql, createProgress(step, services.clock.getNowMs()))),
      ),
    ),
    markStepDone: build.mutation(
      defineMutation(['Progress'], (context, step: StepRef) =>
        context.database.write((sql) =>
          markStepDone(sql, step, getToday(context), context.services.random.createUuid()),
        ),
      ),
    ),
    markStepDoneYesterday: build.mutation(
      defineMutation(['Progress'], (context) =>
        context.database.write((sql) =>
          markStepDoneYesterday(sql, getToday(context), context.services.random.createUuid()),
        ),
      ),
    ),
    undoMarkDone: build.mutation(
      defineMutation(['Progress'], (context) =>
        context.database.write((sql) => undoMarkDone(sql, getToday(context))),
      ),
    ),
    setPosition: build.mutation(
      defineMutation(['Progress'], ({ database }, step: StepRef) =>
        database.write(async (sql) => saveProgress(sql, setPosition(await getProgress(sql), step))),
      ),
    ),
    startCycle: build.mutation(
      defineMutation(['Progress'], ({ database }, series: Series) =>
        database.write(async (sql) =>
          saveProgress(
            sql,
            startCycle(await getProgress(sql), series, await getUnusedCycleNumber(sql)),
          ),
        ),
      ),
    ),
  }),
});

export const {
  useGetProgressQuery,
  useGetCanMarkYesterdayQuery,
  useListStepDoneDatesQuery,
  useListDoneStepIndexesQuery,
  useGetCourseTotalsQuery,
  useStartCourseMutation,
  useMarkStepDoneMutation,
  useMarkStepDoneYesterdayMutation,
  useUndoMarkDoneMutation,
  useSetPositionMutation,
  useStartCycleMutation,
} = progressApi;
