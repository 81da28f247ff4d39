import { useGetPracticeTotalQuery } from '../store/api/practice';
import { selectWidgetOptions } from '../store/api/widgets';
import { useAppSelector } from '../store/hooks';
import { selectSkyPhase } from '../store/selectors';
import type { WidgetEntry } from '../types/services/widgets';
import { buildWidgetEntry } from '../usecases/widgetEntries';

import { useProgress } from './useProgress';

/** What the widgets show now. */
export function useWidgetEntry(): WidgetEntry {
  const { displayedStep: step, today } = useProgress();
  const { currentData: total } = useGetPracticeTotalQuery(today);
  const startMs = useAppSelector((state) => state.device.clockMs);
  const skyPhase = useAppSelector(selectSkyPhase);
  const options = useAppSelector(selectWidgetOptions);
  const practisedSec = total?.practisedSec ?? 0;
  return buildWidgetEntry({ startMs, step, practisedSec, skyPhase }, options);
}
