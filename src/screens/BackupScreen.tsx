import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/common/Card';
import { IconDisc } from '../components/common/IconDisc';
import { Introduction } from '../components/common/Introduction';
import { ListRow } from '../components/common/ListRow';
import { PrivacyNote } from '../components/common/PrivacyNote';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScrollContent } from '../components/common/ScrollContent';
import { BackupFileSheet } from '../components/privacy/BackupFileSheet';
import { BackupForm } from '../components/privacy/BackupForm';
import { LockGate } from '../components/privacy/LockGate';
import { useBackupPicker } from '../hooks/useBackupPicker';
import { useFormatters } from '../hooks/useFormatters';
import { useGetBackupStatusQuery, useRestoreBackupMutation } from '../store/api/backup';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { file, pickFile, clearFile } = useBackupPicker();
  const lastBackupDate = useGetBackupStatusQuery().data?.lastBackupDate;
  const [restoreBackup] = useRestoreBackupMutation();

  return (
    <Screen>
      <ScreenHeader title={t('backup.title')} />
      <LockGate>
        <ScrollContent>
          <Introduction
            illustration={<IconDisc icon="archive-outline" />}
            title={t('backup.heading')}
            message={t('backup.message')}
          />
          <BackupForm />
          {!!lastBackupDate && (
            <PrivacyNote
              text={t('backup.lastMade', { date: formatDate(lastBackupDate, 'medium') })}
            />
          )}
          <Card>
            <ListRow
              icon="folder-open-outline"
              title={t('onboarding.restore')}
              subtitle={t('restore.description')}
              onPress={pickFile}
            />
          </Card>
        </ScrollContent>
        {file && (
          <BackupFileSheet
            file={file}
            hasLocalProgress
            onRestore={(request) => restoreBackup(request).unwrap()}
            onClose={clearFile}
          />
        )}
      </LockGate>
    </Screen>
  );
}
