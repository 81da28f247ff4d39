import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SettingsButton } from '../components/common/SettingsButton';
import { LockGate } from '../components/privacy/LockGate';
import { YearCalendar } from '../components/year/YearCalendar';
import { YearSwitcher } from '../components/year/YearSwitcher';
import { getYearOf } from '../domain/calendar';
import { useLock } from '../hooks/useLock';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/selectors';

const YEAR_SWITCHER_WIDTH = 96;

export function YearScreen(): ReactNode {
  const { t } = useTranslation();
  const { isLocked } = useLock();
  const currentYear = getYearOf(useAppSelector(selectToday));
  const [year = currentYear, setYear] = useState<number>();

  return (
    <Screen>
      <ScreenHeader
        title={t('year.title')}
        minSideWidth={YEAR_SWITCHER_WIDTH}
        start={
          !isLocked && <YearSwitcher year={year} currentYear={currentYear} onChange={setYear} />
        }
        end={<SettingsButton />}
      />
      <LockGate>
        <YearCalendar year={year} />
      </LockGate>
    </Screen>
  );
}
