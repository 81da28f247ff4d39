import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecoverEarlierJournalMutation } from '../../store/api/backup';
import { useFindEarlierRecoveryCodeQuery } from '../../store/api/privacy';

import { RestoreSheet } from './RestoreSheet';
import { RecoveryCodeField } from './SecretField';

interface EarlierJournalSheetProps {
  onClose: () => void;
}

export function EarlierJournalSheet({ onClose }: EarlierJournalSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data: storedCode } = useFindEarlierRecoveryCodeQuery();
  const [recoverJournal] = useRecoverEarlierJournalMutation();

  return (
    <RestoreSheet
      title={t('restore.earlierTitle')}
      message={t('restore.earlierMessage')}
      SecretField={RecoveryCodeField}
      secretLabel={t('recoveryCode.title')}
      defaultSecret={storedCode ?? ''}
      adoptionLabel={t('restore.adoptEarlier')}
      onRestore={(code, options) => recoverJournal({ code, ...options }).unwrap()}
      onClose={onClose}
    />
  );
}
