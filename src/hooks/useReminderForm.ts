import { useForm, useWatch } from 'react-hook-form';

import { useToast } from '../contexts/ToastContext';
import {
  useGetNotificationPermissionQuery,
  useSaveReminderSettingsMutation,
} from '../store/api/reminders';
import type { ErrorDetails } from '../types/errors';
import type { ReminderSettings } from '../types/reminders';

import { useReminderSettings } from './useReminderSettings';

export interface ReminderForm {
  values: ReminderSettings;
  isPermissionDenied: boolean;
  /** Shows `changes` at once and saves them. A failure reverts them and shows a toast. */
  changeValues: (changes: Partial<ReminderSettings>) => void;
}

export function useReminderForm(): ReminderForm {
  const { showError } = useToast();
  const savedSettings = useReminderSettings();
  const { data: permissionStatus } = useGetNotificationPermissionQuery();
  const [saveSettings, { data: saveResult }] = useSaveReminderSettingsMutation();
  const { control, setValues, reset } = useForm({ values: savedSettings });
  const draftValues = useWatch({ control });
  // After a first refusal Android can still ask again, so its status stays `undetermined`.
  const wasPromptRefused = permissionStatus === 'undetermined' && saveResult === 'permissionDenied';

  function changeValues(changes: Partial<ReminderSettings>): void {
    // A switch stays off while the system asks for permission.
    if (permissionStatus === 'granted') setValues(changes);
    saveSettings(changes)
      .unwrap()
      .catch((error: ErrorDetails) => {
        reset();
        showError(error);
      });
  }

  return {
    values: { ...savedSettings, ...draftValues },
    isPermissionDenied: permissionStatus === 'denied' || wasPromptRefused,
    changeValues,
  };
}
