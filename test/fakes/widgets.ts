import type { Clock } from '../../src/types/services/system';
import type { WidgetEntry } from '../../src/types/services/widgets';
import { findCurrentEntry } from '../../src/utils/widgetEntries';

import { createEmitter } from './emitter';

/** A home screen that keeps the published timeline and follows `clock`, also without the app. */
export function createFakeWidgets({ clock }: { clock: Pick<Clock, 'getNowMs'> }) {
  const tapEmitter = createEmitter();
  let timeline: WidgetEntry[] = [];

  const widgets = {
    /** While set, `publishTimeline` rejects with it. */
    publishError: null as Error | null,
    async publishTimeline(entries: WidgetEntry[]) {
      if (widgets.publishError) throw widgets.publishError;
      timeline = entries;
    },
    addTapListener: tapEmitter.addListener,
    getCurrentEntry: () => findCurrentEntry(timeline, clock.getNowMs()),
    tapWidget: tapEmitter.emit,
    handleProcessExit: tapEmitter.removeAllListeners,
  };
  return widgets;
}
