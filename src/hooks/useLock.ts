import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { journalUnlocked, selectIsLocked } from '../store/slices/lock';

interface Lock {
  isLocked: boolean;
  /** Prompts, and resolves whether the journal is unlocked. */
  unlockJournal: () => Promise<boolean>;
}

export function useLock(): Lock {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  const dispatch = useAppDispatch();
  const unlockJournal = useCallback(async () => {
    const isAuthenticated = await authenticator.authenticate(t('lock.prompt'));
    if (isAuthenticated) dispatch(journalUnlocked());
    return isAuthenticated;
  }, [authenticator, dispatch, t]);

  return { isLocked: useAppSelector(selectIsLocked), unlockJournal };
}
