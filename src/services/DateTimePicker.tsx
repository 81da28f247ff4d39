import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../types/services/views';

function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const { mode, value, maximumDate } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: props.uses24HourClock,
      onValueChange: (_event, date) => props.onValueChange(date),
      onDismiss: props.onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      accessibilityLabel={props.label}
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      value={props.value}
      maximumDate={props.maximumDate}
      // An explicit locale would override the phone's 12- or 24-hour setting.
      locale={props.mode === 'date' ? props.locale : undefined}
      themeVariant={props.isDark ? 'dark' : 'light'}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onValueChange(date)}
      style={styles.picker}
    />
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
