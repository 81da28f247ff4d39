import { findProgress } from '../../database/progress';
import { listEnabledKinds } from '../../domain/reminderSettings';
import { getTranslator } from '../../i18n';
import type { ReminderSettings } from '../../types/reminders';
import {
  buildReminderItems,
  getReminderChannel,
  replaceReminders,
} from '../../usecases/reminderSchedule';
import { selectStepLanguage, selectUiLanguage } from '../selectors';
import { remindersSaved, selectReminderSettings } from '../slices/reminders';
import { selectPracticeEndMs } from '../slices/timer';

import { api } from './baseApis';
import { defineMutation, defineQuery, type EndpointContext } from './defineEndpoint';

type SaveResult = 'saved' | 'permissionDenied';

/** Shares the latest result of `rescheduleReminders` between the listener and the screen. */
export const RESCHEDULE_OPTIONS = { fixedCacheKey: 'rescheduleReminders' };

/** The caller must hold `reminderMutex`. */
async function scheduleReminders(
  { database, services, getState }: EndpointContext,
  settings: ReminderSettings,
): Promise<void> {
  const scheduler = services.reminderScheduler;
  const progress = await database.read(findProgress);
  const permissionStatus = await scheduler.getPermissionStatus();
  if (!progress || permissionStatus !== 'granted') return replaceReminders(scheduler, []);

  const state = getState();
  const input = {
    settings,
    progress,
    dayStartHour: state.settings.dayStartHour,
    nowMs: services.clock.getNowMs(),
    practiceEndMs: selectPracticeEndMs(state),
  };
  const t = getTranslator(selectUiLanguage(state));
  return replaceReminders(scheduler, buildReminderItems(input, t, selectStepLanguage(state)));
}

/** Stores `changes` only once they are scheduled. The caller must hold `reminderMutex`. */
async function saveSettings(
  context: EndpointContext,
  changes: Partial<ReminderSettings>,
): Promise<SaveResult> {
  const previousSettings = selectReminderSettings(context.getState());
  const settings = { ...previousSettings, ...changes };

  const enabledKinds = listEnabledKinds(changes);
  if (enabledKinds.length > 0) {
    const t = getTranslator(selectUiLanguage(context.getState()));
    const channels = enabledKinds.map((kind) => getReminderChannel(t, kind, settings.chime));
    const permissionStatus = await context.services.reminderScheduler.requestPermission(channels);
    if (permissionStatus === 'denied') return 'permissionDenied';
  }

  try {
    await scheduleReminders(context, settings);
  } catch (error) {
    // Removes the items that were scheduled before the failure.
    await scheduleReminders(context, previousSettings);
    throw error;
  }
  context.dispatch(remindersSaved(changes));
  return 'saved';
}

export const remindersApi = api
  .enhanceEndpoints({ addTagTypes: ['NotificationPermission'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getNotificationPermission: build.query({
        ...defineQuery([], ({ services }) => services.reminderScheduler.getPermissionStatus()),
        providesTags: ['NotificationPermission'],
      }),
      saveReminderSettings: build.mutation({
        ...defineMutation([], (context, changes: Partial<ReminderSettings>) =>
          context.reminderMutex.runExclusive(() => saveSettings(context, changes)),
        ),
        invalidatesTags: ['NotificationPermission'],
      }),
      rescheduleReminders: build.mutation({
        ...defineMutation([], (context) =>
          context.reminderMutex.runExclusive(() =>
            scheduleReminders(context, selectReminderSettings(context.getState())),
          ),
        ),
        invalidatesTags: ['NotificationPermission'],
      }),
    }),
  });

export const {
  useGetNotificationPermissionQuery,
  useSaveReminderSettingsMutation,
  useRescheduleRemindersMutation,
} = remindersApi;
