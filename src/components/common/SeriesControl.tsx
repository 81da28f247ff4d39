import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Series } from '../../types/course';

import { SegmentedControl } from './SegmentedControl';

interface SeriesControlProps {
  value: Series;
  onChange: (series: Series) => void;
}

export function SeriesControl(props: SeriesControlProps): ReactNode {
  const { t } = useTranslation();

  return (
    <SegmentedControl
      {...props}
      options={[
        { value: 'main', label: t('step.series.main') },
        { value: 'continuation', label: t('step.series.continuation') },
      ]}
    />
  );
}
