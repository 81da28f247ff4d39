import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../contexts/ToastContext';
import { useBackupPicker } from '../../hooks/useBackupPicker';
import { useAppDispatch } from '../../store/hooks';
import { startFresh, startFromBackup } from '../../store/thunks/startupRecovery';
import { getErrorDetails } from '../../utils/errors';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

import { BackupFileSheet } from './BackupFileSheet';
import { TypedConfirmationDialog } from './TypedConfirmationDialog';

interface StartupOptionsProps {
  onRetry: () => void;
}

/** The ways out of an unreadable journal that need no recovery code. */
export function StartupOptions({ onRetry }: StartupOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const dispatch = useAppDispatch();
  const { file, pickFile, clearFile } = useBackupPicker();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmFreshStart(): void {
    setIsConfirming(false);
    dispatch(startFresh()).catch((error) => showError(getErrorDetails(error)));
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="refresh-outline"
          title={t('common.tryAgain')}
          subtitle={t('startup.retryDescription')}
          accessory={null}
          onPress={onRetry}
        />
        <ListRow icon="archive-outline" title={t('onboarding.restore')} onPress={pickFile} />
        <ListRow
          icon="leaf-outline"
          title={t('startup.fresh')}
          isDestructive
          accessory={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {file && (
        <BackupFileSheet
          file={file}
          onRestore={(request) =>
            dispatch(startFromBackup(request)).catch((error) =>
              Promise.reject(getErrorDetails(error)),
            )
          }
          onClose={clearFile}
        />
      )}
      {isConfirming && (
        <TypedConfirmationDialog
          icon="leaf-outline"
          title={t('startup.freshTitle')}
          message={t('startup.freshMessage')}
          word={t('startup.freshWord')}
          confirmLabel={t('startup.fresh')}
          onConfirm={confirmFreshStart}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
