import { useIsFocused } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLock } from '../../hooks/useLock';
import { EmptyState } from '../common/EmptyState';
import { IconDisc } from '../common/IconDisc';

/** Mounts the body of a private screen only while the journal is unlocked, and prompts on entry. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { isLocked, unlockJournal } = useLock();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isLocked && isFocused) void unlockJournal();
  }, [isLocked, isFocused, unlockJournal]);

  if (!isLocked) return children;
  return (
    <EmptyState
      illustration={<IconDisc icon="lock-closed-outline" size={120} />}
      title={t('lock.title')}
      message={t('lock.message')}
      action={{ label: t('lock.unlock'), icon: 'finger-print', onPress: unlockJournal }}
    />
  );
}
