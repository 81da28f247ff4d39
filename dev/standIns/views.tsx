import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type SwitchProps } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { DateTimePickerProps, RootViewProps } from '../../src/types/services/views';

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_NOTCHED_PHONE_WIDTH = 360;

export function RootView({ direction, children }: RootViewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets = width < MIN_NOTCHED_PHONE_WIDTH ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;
  // react-native-web takes the layout direction from `dir`, which React Native's types lack.
  const webProps = { dir: direction };

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <View {...webProps} style={{ flex: 1 }}>
          {children}
        </View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

export function Switch({ value, disabled, trackColor }: SwitchProps): ReactNode {
  return (
    <div
      className="switch"
      style={{
        justifyContent: value ? 'end' : 'start',
        background: String(value ? trackColor?.true : trackColor?.false),
        opacity: disabled ? 0.5 : 1,
      }}
    />
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const pattern = props.mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';

  return (
    <input
      className="date-time-picker"
      type={props.mode}
      aria-label={props.label}
      required
      defaultValue={lightFormat(props.value, pattern)}
      max={props.maximumDate && lightFormat(props.maximumDate, pattern)}
      style={{ colorScheme: props.isDark ? 'dark' : 'light' }}
      onChange={({ target }) => {
        if (target.validity.valid) props.onValueChange(parse(target.value, pattern, props.value));
      }}
    />
  );
}
