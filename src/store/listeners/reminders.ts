import { remindersApi, RESCHEDULE_OPTIONS } from '../api/reminders';
import { remindersRestored, remindersSaved } from '../slices/reminders';
import { selectIsJournalOpen } from '../slices/startup';
import { selectPracticeEndMs } from '../slices/timer';
import type { ListenerContext } from '../types';

import { canChangeDisplayedStep } from './stepChange';

export function registerReminderListeners({ startListening, dispatch }: ListenerContext): void {
  const { rescheduleReminders } = remindersApi.endpoints;
  let hasLastRunFailed = false;

  startListening({
    predicate: (action, state, previousState) =>
      selectIsJournalOpen(state) &&
      (canChangeDisplayedStep(action, state, previousState) ||
        remindersRestored.match(action) ||
        (remindersSaved.match(action) && hasLastRunFailed) ||
        selectPracticeEndMs(state) !== selectPracticeEndMs(previousState)),
    effect: async () => {
      const { error } = await dispatch(rescheduleReminders.initiate(undefined, RESCHEDULE_OPTIONS));
      hasLastRunFailed = error !== undefined;
    },
  });
}
