import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { HighlightList } from '../components/highlights/HighlightList';
import { LockGate } from '../components/privacy/LockGate';

export function HighlightsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('highlights.title')} />
      <LockGate>
        <HighlightList />
      </LockGate>
    </Screen>
  );
}
