import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { LockGate } from '../components/privacy/LockGate';
import { TagList } from '../components/tags/TagList';

export function TagsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('tags.title')} />
      <LockGate>
        <TagList />
      </LockGate>
    </Screen>
  );
}
