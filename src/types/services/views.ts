import type { ComponentType, ReactNode } from 'react';
import type { SwitchProps } from 'react-native';

import type { TextDirection } from '../../constants/languages';

export interface RootViewProps {
  direction: TextDirection;
  children: ReactNode;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  locale: string;
  uses24HourClock: boolean;
  isDark: boolean;
  accentColor: string;
  onValueChange: (value: Date) => void;
  onDismiss: () => void;
}

/** Views that only a phone can draw. */
export interface NativeViews {
  /** Provides the safe-area insets and the layout direction. */
  RootView: ComponentType<RootViewProps>;
  Switch: ComponentType<SwitchProps>;
  /** An inline view on iOS. On Android, mounting it opens the system dialog. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
