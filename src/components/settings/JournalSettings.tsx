import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { LockSwitchRow } from '../privacy/LockSwitchRow';

export function JournalSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Section title={t('tabs.Journal')}>
      <ListGroup>
        <LockSwitchRow title={t('lock.setting')} />
        <ListRow
          icon="share-outline"
          title={t('export.title')}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="download-outline"
          title={t('import.title')}
          onPress={() => navigation.navigate('Import')}
        />
      </ListGroup>
    </Section>
  );
}
