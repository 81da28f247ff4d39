import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../store/hooks';
import { selectIsLocked } from '../store/slices/lock';

import { useAuthentication } from './useAuthentication';

interface Lock {
  isLocked: boolean;
  /** Prompts if the journal is locked, and resolves whether it is unlocked. */
  unlockJournal: () => Promise<boolean>;
}

export function useLock(): Lock {
  const { t } = useTranslation();
  const authenticate = useAuthentication();
  const isLocked = useAppSelector(selectIsLocked);
  const unlockJournal = useCallback(
    async () => !isLocked || authenticate(t('lock.prompt')),
    [authenticate, isLocked, t],
  );

  return { isLocked, unlockJournal };
}
