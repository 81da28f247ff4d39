import { WIDGET_UPDATE_OPTIONS, widgetsApi } from '../api/widgets';
import { dataChanged } from '../events';
import { selectIsJournalOpen } from '../slices/startup';
import type { ListenerContext } from '../types';

import { canChangeDisplayedStep } from './stepChange';

export function registerWidgetListeners({ startListening, dispatch }: ListenerContext): void {
  const { updateWidgets } = widgetsApi.endpoints;

  startListening({
    predicate: (action, state, previousState) =>
      selectIsJournalOpen(state) &&
      (canChangeDisplayedStep(action, state, previousState) ||
        (dataChanged.match(action) && action.payload.includes('Practice')) ||
        state.settings.targetMinutes !== previousState.settings.targetMinutes),
    effect: () => void dispatch(updateWidgets.initiate(undefined, WIDGET_UPDATE_OPTIONS)),
  });
}
