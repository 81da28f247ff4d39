import AsyncStorage from '@react-native-async-storage/async-storage';
import type { JSX } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { APP_NAME } from '../constants/app';
import type { WidgetEntry, WidgetService } from '../types/services/widgets';
import { findCurrentEntry } from '../utils/widgetEntries';

import { StepWidget } from './StepWidget.android';
import widgetNames from './widgetNames.json';

/** A change to the shape of `WidgetEntry` needs a new version: the task can run before the app. */
const TIMELINE_STORAGE_KEY = 'widget-timeline-v1';

/** Android lets a widget be added before the app's first launch. */
const FALLBACK_ENTRY: WidgetEntry = {
  startMs: 0,
  skyPhase: 'dawn',
  overline: '',
  title: APP_NAME,
  titleLanguage: 'en',
  direction: 'ltr',
};

function renderCurrentEntry(entries: WidgetEntry[], widgetInfo: WidgetInfo): JSX.Element {
  return (
    <StepWidget
      entry={findCurrentEntry(entries, Date.now()) ?? FALLBACK_ENTRY}
      size={widgetInfo.widgetName === widgetNames.android.small ? 'small' : 'medium'}
      width={widgetInfo.width}
      height={widgetInfo.height}
    />
  );
}

/** Runs without the app: when a widget is added or resized, and every 30 minutes. */
async function handleWidgetTask({
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  const timelineJson = await AsyncStorage.getItem(TIMELINE_STORAGE_KEY);
  const entries = JSON.parse(timelineJson ?? '[]') as WidgetEntry[];
  renderWidget(renderCurrentEntry(entries, widgetInfo));
}

async function publishTimeline(entries: WidgetEntry[]): Promise<void> {
  await AsyncStorage.setItem(TIMELINE_STORAGE_KEY, JSON.stringify(entries));
  const renderWidget = (info: WidgetInfo): JSX.Element => renderCurrentEntry(entries, info);
  await Promise.all(
    Object.values(widgetNames.android).map((widgetName) =>
      requestWidgetUpdate({ widgetName, renderWidget }),
    ),
  );
}

export function registerWidgets(): Pick<WidgetService, 'publishTimeline'> {
  registerWidgetTaskHandler(handleWidgetTask);
  return { publishTimeline };
}
