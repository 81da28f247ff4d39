import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/common/EmptyState';
import { IconDisc } from '../components/common/IconDisc';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { BackupFileSheet } from '../components/privacy/BackupFileSheet';
import { LockGate } from '../components/privacy/LockGate';
import { useBackupPicker } from '../hooks/useBackupPicker';
import { useRestoreBackupMutation } from '../store/api/backup';

/** Restores during onboarding, which ends when the backup's progress is adopted. */
export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { file, pickFile, clearFile } = useBackupPicker();
  const [restoreBackup] = useRestoreBackupMutation();

  return (
    <Screen>
      <ScreenHeader />
      <LockGate>
        <EmptyState
          illustration={<IconDisc icon="archive-outline" size={120} />}
          title={t('restore.heading')}
          message={t('restore.message')}
          action={{ label: t('restore.choose'), icon: 'folder-open-outline', onPress: pickFile }}
        />
        {file && (
          <BackupFileSheet
            file={file}
            onRestore={(request) => restoreBackup(request).unwrap()}
            onClose={clearFile}
          />
        )}
      </LockGate>
    </Screen>
  );
}
