import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLock } from '../../hooks/useLock';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

/** Stands in for the writing on a screen whose other content is visible while locked. */
export function UnlockRow(): ReactNode {
  const { t } = useTranslation();
  const { unlockJournal } = useLock();

  return (
    <Card isNested>
      <ListRow icon="lock-closed-outline" title={t('lock.unlockRow')} onPress={unlockJournal} />
    </Card>
  );
}
