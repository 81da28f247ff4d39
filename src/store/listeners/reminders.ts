import { canChangeDisplayedStep } from './stepChange';
import { remindersApi, RESCHEDULE_OPTIONS } from '../api/reminders';
import { remindersRestored, remindersSaved } from '../slices/reminders';
import { selectPracticeEndMs } from '../slices/timer';
import type { ListenerContext } from '../types';

export function registerReminderListeners({ startListening, dispatch }: ListenerContext): void {
  const { rescheduleReminders } = remindersApi.endpoints;
  const selectLastRun = rescheduleReminders.select(RESCHEDULE_OPTIONS.fixedCacheKey);

  startListening({
    predicate: (action, state, previousState) =>
      state.startup.status === 'open' &&
      (canChangeDisplayedStep(action, state, previousState) ||
        remindersRestored.match(action) ||
        (remindersSaved.match(action) && selectLastRun(state).isError) ||
        selectPracticeEndMs(state) !== selectPracticeEndMs(previousState)),
    effect: () => void dispatch(rescheduleReminders.initiate(undefined, RESCHEDULE_OPTIONS)),
  });
}
