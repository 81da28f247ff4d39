import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import { useAppSelector } from '../../store/hooks';
import { selectDeviceLocale } from '../../store/selectors';

import { Button } from './Button';
import { Sheet } from './Sheet';

export interface DateTimePromptProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  onClose: () => void;
}

/** Asks for a date or a time: in the system dialog on Android, in a sheet on iOS. */
export function DateTimePrompt({
  title,
  value,
  onChange,
  onClose,
  ...props
}: DateTimePromptProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices().views;
  const { colors, isDark } = useTheme();
  const { locale } = useFormatters();
  const { uses24HourClock } = useAppSelector(selectDeviceLocale);
  const [draftValue, setDraftValue] = useState(value);
  const sheet = useSheet(onClose);
  const isDialog = Platform.OS === 'android';

  function confirmValue(confirmedValue: Date): void {
    onChange(confirmedValue);
    if (isDialog) onClose();
    else sheet.dismiss();
  }

  const picker = (
    <DateTimePicker
      {...props}
      label={title}
      value={draftValue}
      locale={locale}
      uses24HourClock={uses24HourClock}
      isDark={isDark}
      accentColor={colors.primary}
      onValueChange={isDialog ? confirmValue : setDraftValue}
      onDismiss={onClose}
    />
  );
  if (isDialog) return picker;

  return (
    <Sheet
      controller={sheet}
      title={title}
      footer={<Button label={t('common.done')} onPress={() => confirmValue(draftValue)} />}
    >
      {picker}
    </Sheet>
  );
}
