import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StepLanguage } from '../constants/languages';

import type { StepRef } from './course';

export type TabParamList = {
  Today: undefined;
  Journal: { tagId?: string } | undefined;
  Trail: { stageNumber?: number } | undefined;
  Year: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  StartingStep: undefined;
  OptionalFeatures: { step: StepRef };
  Restore: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Timer: { step: StepRef };
  /** `language` overrides the step-text language, to show a margin note written in another. */
  Reader: { step: StepRef; language?: StepLanguage };
  /** Opens the entry `entryId`, or else a new entry linked to `step` and `sessionId`. */
  Editor: { entryId?: string; step?: StepRef; sessionId?: string };
  Search: undefined;
  Tags: undefined;
  Highlights: undefined;
  RecentlyDeleted: undefined;
  TrailOverview: undefined;
  /** `month` is `yyyy-MM`. */
  Month: { month: string };
  Settings: undefined;
  InterfaceLanguage: undefined;
  Reminders: undefined;
  Widgets: undefined;
  RecoveryCode: undefined;
  Backup: undefined;
  Export: undefined;
  Import: undefined;
  About: undefined;
  Licences: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

export type TabScreenProps<Route extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Route>,
  RootScreenProps<'Tabs'>
>;
