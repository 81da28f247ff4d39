import { useState, type ReactNode } from 'react';

import { toLocalDate } from '../../domain/localDate';
import { useFormatters } from '../../hooks/useFormatters';

import { DateTimePrompt, type DateTimePromptProps } from './DateTimePrompt';
import { PickerRow } from './PickerRow';

type DateTimeRowProps = Omit<DateTimePromptProps, 'onClose'>;

/** A row that shows a date or a time, and opens the system picker. */
export function DateTimeRow(props: DateTimeRowProps): ReactNode {
  const { title, mode, value } = props;
  const { formatDate, formatTime } = useFormatters();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const valueText =
    mode === 'date' ? formatDate(toLocalDate(value), 'medium') : formatTime(value.getTime());

  return (
    <>
      <PickerRow title={title} valueText={valueText} onPress={() => setIsPromptOpen(true)} />
      {isPromptOpen && <DateTimePrompt {...props} onClose={() => setIsPromptOpen(false)} />}
    </>
  );
}
