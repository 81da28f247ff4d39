import type { TextDirection, UiLanguage } from '../../constants/languages';
import type { SkyPhase } from '../time';

import type { Unsubscribe } from './system';

export type WidgetSize = 'small' | 'medium';

export interface WidgetRing {
  /** From 0 to 1. */
  ratio: number;
  minutesText: string;
  targetText: string;
  /** What a screen reader announces. */
  label: string;
}

/** Translated content. No field may be `null`, which iOS's UserDefaults cannot store. */
export interface WidgetEntry {
  startMs: number;
  skyPhase: SkyPhase;
  overline: string;
  title: string;
  titleLanguage: UiLanguage;
  direction: TextDirection;
  /** Absent until onboarding is complete. */
  ring?: WidgetRing;
}

export interface WidgetService {
  /** Shows each of the sorted `entries` from its `startMs`. The last one stays. */
  publishTimeline(entries: WidgetEntry[]): Promise<void>;
  /** Reports a tap on a widget while the app's process is running. */
  addTapListener(listener: () => void): Unsubscribe;
}
