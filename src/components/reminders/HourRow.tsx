import { useState, type ReactNode } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { RowContent } from '../common/RowContent';
import { Touchable } from '../common/Touchable';
import { ValueBadge } from '../common/ValueBadge';

import { HourSheet, type HourSheetProps } from './HourSheet';

type HourRowProps = Omit<HourSheetProps, 'onClose'>;

export function HourRow(props: HourRowProps): ReactNode {
  const { formatTimeOfDay } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = formatTimeOfDay(props.value, 0);

  return (
    <>
      <Touchable label={`${props.title}, ${valueText}`} onPress={() => setIsSheetOpen(true)}>
        <RowContent title={props.title} accessory={<ValueBadge text={valueText} />} />
      </Touchable>
      {isSheetOpen && <HourSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
