import { useState, type ReactNode } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { PickerRow } from '../common/PickerRow';

import { HourSheet, type HourSheetProps } from './HourSheet';

type HourRowProps = Omit<HourSheetProps, 'onClose'>;

export function HourRow(props: HourRowProps): ReactNode {
  const { formatTimeOfDay } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = formatTimeOfDay(props.value, 0);

  return (
    <>
      <PickerRow title={props.title} valueText={valueText} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <HourSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
