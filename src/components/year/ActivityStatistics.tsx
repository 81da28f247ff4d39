import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SECONDS_PER_HOUR } from '../../constants/time';
import type { DayActivity } from '../../domain/calendar';
import { toDisplayHours, toDisplayMinutes } from '../../domain/practiceRing';
import { Statistics } from '../common/Statistics';

/** Whole hours would misstate a shorter total. */
const MIN_HOURS_DURATION_SEC = 3 * SECONDS_PER_HOUR;

interface ActivityStatisticsProps {
  days: DayActivity[];
  durationUnit: 'hours' | 'minutes';
}

export function ActivityStatistics({ days, durationUnit }: ActivityStatisticsProps): ReactNode {
  const { t } = useTranslation();
  const practisedCount = days.filter((day) => day.isPractised).length;
  const writtenCount = days.filter((day) => day.isWritten).length;
  const durationSec = days.reduce((sum, day) => sum + day.practisedSec, 0);
  const unit = durationSec < MIN_HOURS_DURATION_SEC ? 'minutes' : durationUnit;
  const duration = unit === 'hours' ? toDisplayHours(durationSec) : toDisplayMinutes(durationSec);

  return (
    <Statistics
      statistics={[
        {
          value: practisedCount,
          label: t('year.daysPractised', { count: practisedCount }),
          dot: { color: 'primary', size: 8 },
        },
        {
          value: writtenCount,
          label: t('year.daysWritten', { count: writtenCount }),
          dot: { color: 'entryIndicator', size: 5 },
        },
        { value: duration, label: t(`statistics.${unit}`, { count: duration }) },
      ]}
    />
  );
}
