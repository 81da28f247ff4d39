import { createSelector } from '@reduxjs/toolkit';

import { getPracticeTotal } from '../../database/practiceSessions';
import { findProgress } from '../../database/progress';
import { getLocalDate } from '../../domain/localDate';
import { planWidgetStates } from '../../domain/widgetTimeline';
import type { WidgetEntry } from '../../types/services/widgets';
import {
  buildWelcomeEntry,
  buildWidgetEntry,
  type WidgetOptions,
} from '../../usecases/widgetEntries';
import { selectFormatters, selectStepLanguage, selectUiLanguage } from '../selectors';
import type { RootState } from '../types';

import { api } from './baseApis';
import { defineMutation, type EndpointContext } from './defineEndpoint';

/** Shares the latest result of `updateWidgets` between the listener and the screen. */
export const WIDGET_UPDATE_OPTIONS = { fixedCacheKey: 'updateWidgets' };

const selectTargetMinutes = (state: RootState): number => state.settings.targetMinutes;

export const selectWidgetOptions = createSelector(
  [selectUiLanguage, selectStepLanguage, selectTargetMinutes, selectFormatters],
  (uiLanguage, stepLanguage, targetMinutes, formatters): WidgetOptions => ({
    uiLanguage,
    stepLanguage,
    targetMinutes,
    formatters,
  }),
);

async function loadTimeline({
  database,
  services,
  getState,
}: EndpointContext): Promise<WidgetEntry[]> {
  const nowMs = services.clock.getNowMs();
  const { dayStartHour } = getState().settings;
  const options = selectWidgetOptions(getState());
  const { progress, total } = await database.read(async (sql) => ({
    progress: await findProgress(sql),
    total: await getPracticeTotal(sql, getLocalDate(nowMs, dayStartHour)),
  }));
  if (!progress) return [buildWelcomeEntry(nowMs, options.uiLanguage)];

  const { practisedSec } = total;
  const states = planWidgetStates({ progress, practisedSec, dayStartHour, nowMs });
  return states.map((state) => buildWidgetEntry(state, options));
}

export const widgetsApi = api.injectEndpoints({
  endpoints: (build) => ({
    updateWidgets: build.mutation(
      defineMutation([], async (context) =>
        context.services.widgets.publishTimeline(await loadTimeline(context)),
      ),
    ),
  }),
});

export const { useUpdateWidgetsMutation } = widgetsApi;
