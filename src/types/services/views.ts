import type { ComponentType, ReactNode } from 'react';
import type { SwitchProps } from 'react-native';

import type { TextDirection } from '../../constants/languages';
import type { ThemeMode } from '../settings';

export interface RootViewProps {
  direction: TextDirection;
  themeMode: ThemeMode;
  children: ReactNode;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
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
  /** Provides the safe-area insets, the layout direction and the theme of system dialogs. */
  RootView: ComponentType<RootViewProps>;
  Switch: ComponentType<SwitchProps>;
  /** An inline view on iOS. On Android, mounting it opens the system dialog. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
