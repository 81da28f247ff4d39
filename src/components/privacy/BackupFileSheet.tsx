import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestoreOptions } from '../../store/thunks/restore';
import type { PickedFile } from '../../types/services/storage';
import type { EncryptedBackup } from '../../usecases/backupFile';

import { RestoreSheet } from './RestoreSheet';
import { PassphraseField } from './SecretField';

interface BackupFileSheetProps {
  file: PickedFile;
  /** Set when the user has progress of their own, which is replaced only after asking. */
  hasLocalProgress?: boolean;
  /** Rejects with `ErrorDetails`. */
  onRestore: (request: EncryptedBackup & RestoreOptions) => Promise<unknown>;
  onClose: () => void;
}

export function BackupFileSheet({
  file,
  hasLocalProgress,
  onRestore,
  onClose,
}: BackupFileSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <RestoreSheet
      title={t('restore.title')}
      message={t('restore.passphraseMessage')}
      SecretField={PassphraseField}
      secretLabel={t('backup.passphrase')}
      adoptionLabel={hasLocalProgress ? t('restore.adoptBackup') : undefined}
      onRestore={(passphrase, options) => onRestore({ file, passphrase, ...options })}
      onClose={onClose}
    />
  );
}
