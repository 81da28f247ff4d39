import { Mutex } from 'async-mutex';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';

import { WIDGET_URL } from '../constants/widgets';
import { ZENITH_COLORS } from '../theme';
import { getWidgetShadeColors, WIDGET_METRICS, WIDGET_PAINTINGS } from '../theme/widgets';
import type { WidgetEntry, WidgetService } from '../types/services/widgets';

import { StepWidget, type StepWidgetProps } from './StepWidget.ios';
import widgetNames from './widgetNames.json';

function getPaintingFile(skyPhase: string): File {
  return new File(widgetsDirectory, `${skyPhase}.jpg`);
}

/** The widget extension reads images from the app group's directory, not from the app's bundle. */
async function copyPaintings(): Promise<void> {
  for (const [skyPhase, assetId] of Object.entries(WIDGET_PAINTINGS)) {
    // In a release build this resolves the bundled file and makes no request.
    const { localUri } = await Asset.fromModule(assetId).downloadAsync();
    if (!localUri) throw new Error(`The painting for skyPhase ${skyPhase} has no localUri`);
    await new File(localUri).copy(getPaintingFile(skyPhase), { overwrite: true });
  }
}

function toWidgetProps(entry: WidgetEntry): StepWidgetProps {
  return {
    entry,
    url: WIDGET_URL,
    paintingUri: getPaintingFile(entry.skyPhase).uri,
    backgroundColor: ZENITH_COLORS[entry.skyPhase],
    shadeColors: getWidgetShadeColors(entry.skyPhase),
    metrics: WIDGET_METRICS,
  };
}

export function registerWidgets(): Pick<WidgetService, 'publishTimeline'> {
  const widget = createWidget(widgetNames.ios, StepWidget);
  const mutex = new Mutex();
  let arePaintingsCopied = false;

  async function publishTimeline(entries: WidgetEntry[]): Promise<void> {
    try {
      if (!arePaintingsCopied) await copyPaintings();
      arePaintingsCopied = true;
    } finally {
      // Without its painting, the widget still shows the right step on `backgroundColor`.
      widget.updateTimeline(
        entries.map((entry) => ({ date: new Date(entry.startMs), props: toWidgetProps(entry) })),
      );
    }
  }

  return { publishTimeline: (entries) => mutex.runExclusive(() => publishTimeline(entries)) };
}
