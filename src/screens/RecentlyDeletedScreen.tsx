import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { DeletedEntryList } from '../components/journal/DeletedEntryList';
import { LockGate } from '../components/privacy/LockGate';

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('recentlyDeleted.title')} />
      <LockGate>
        <DeletedEntryList />
      </LockGate>
    </Screen>
  );
}
