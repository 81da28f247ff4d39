import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAuthentication } from '../../hooks/useAuthentication';
import { useFormatters } from '../../hooks/useFormatters';
import { useLock } from '../../hooks/useLock';
import { useGetBackupStatusQuery } from '../../store/api/backup';
import { useAppSelector } from '../../store/hooks';
import { selectIsKeyBackupFailing } from '../../store/slices/startup';
import { Banner } from '../common/Banner';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { EarlierJournalSheet } from '../privacy/EarlierJournalSheet';
import { LockSwitchRow } from '../privacy/LockSwitchRow';

export function JournalSettings(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isLocked } = useLock();
  const authenticate = useAuthentication();
  const { navigate } = useAppNavigation();
  const isKeyBackupFailing = useAppSelector(selectIsKeyBackupFailing);
  const { lastBackupDate, isNearQuota, hasEarlierJournal } = useGetBackupStatusQuery().data ?? {};
  const [isRecovering, setIsRecovering] = useState(false);
  if (isLocked && isRecovering) setIsRecovering(false);

  return (
    <Section title={t('tabs.Journal')}>
      <ListGroup>
        <LockSwitchRow title={t('lock.setting')} />
        <ListRow
          icon="key-outline"
          title={t('recoveryCode.title')}
          onPress={() => navigate('RecoveryCode')}
        />
        <ListRow
          icon="archive-outline"
          title={t('backup.title')}
          value={lastBackupDate ? formatDate(lastBackupDate, 'medium') : undefined}
          onPress={() => navigate('Backup')}
        />
        {hasEarlierJournal && (
          <ListRow
            icon="time-outline"
            title={t('restore.earlierTitle')}
            // The earlier journal can have its lock on while the current one has it off.
            onPress={() => authenticate(t('lock.confirmPrompt')).then(setIsRecovering)}
          />
        )}
        <ListRow
          icon="share-outline"
          title={t('export.title')}
          onPress={() => navigate('Export')}
        />
        <ListRow
          icon="download-outline"
          title={t('import.title')}
          onPress={() => navigate('Import')}
        />
      </ListGroup>
      {isKeyBackupFailing && (
        <Banner
          icon="key-outline"
          tone="secondary"
          message={t('recoveryCode.keyBackupWarning')}
          action={{ label: t('recoveryCode.show'), onPress: () => navigate('RecoveryCode') }}
        />
      )}
      {isNearQuota && (
        <Banner
          icon="cloud-offline-outline"
          tone="secondary"
          message={t('backup.quotaWarning')}
          action={{ label: t('backup.create'), onPress: () => navigate('Backup') }}
        />
      )}
      {isRecovering && <EarlierJournalSheet onClose={() => setIsRecovering(false)} />}
    </Section>
  );
}
