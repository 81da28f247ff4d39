import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../contexts/ToastContext';
import { useAppDispatch } from '../store/hooks';
import { authenticateOwner } from '../store/thunks/authentication';
import { getErrorDetails } from '../utils/errors';

/** Returns a function that prompts, even while unlocked, and resolves whether to proceed. */
export function useAuthentication(): (promptMessage: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const dispatch = useAppDispatch();

  return useCallback(
    async (promptMessage) => {
      try {
        const result = await dispatch(authenticateOwner(promptMessage));
        if (result === 'noScreenLock') showToast(t('lock.noScreenLock'));
        return result !== 'refused';
      } catch (error) {
        showError(getErrorDetails(error));
        return false;
      }
    },
    [dispatch, showError, showToast, t],
  );
}
