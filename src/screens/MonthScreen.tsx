import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { LockGate } from '../components/privacy/LockGate';
import { MonthDetails } from '../components/year/MonthDetails';
import type { RootScreenProps } from '../types/navigation';

export function MonthScreen({ route, navigation }: RootScreenProps<'Month'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('year.title')} />
      <LockGate>
        <MonthDetails
          month={route.params.month}
          onChangeMonth={(month) => navigation.setParams({ month })}
        />
      </LockGate>
    </Screen>
  );
}
