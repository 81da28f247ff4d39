import { selectDeviceLocale } from '../selectors';
import { selectIsJournalOpen } from '../slices/startup';
import { selectIsPracticeActive } from '../slices/timer';
import type { ListenerContext, RootState } from '../types';

/** Time for a closing screen to finish its transition and queue its last save. */
const RELOAD_DELAY_MS = 1000;

/**
 * Hermes caches the time zone for the life of the runtime, so a new zone needs a reload.
 * The reload waits until it interrupts nothing: no practice, modal or screen above the tabs.
 */
export function registerTimeZoneListeners({
  startListening,
  services,
  journal,
}: ListenerContext): void {
  const startupTimeZone = services.locale.getDeviceLocale().timeZone;

  const selectShouldReload = (state: RootState): boolean =>
    selectIsJournalOpen(state) &&
    state.device.appStatus === 'active' &&
    state.device.isShowingTabs &&
    state.device.modalCount === 0 &&
    selectDeviceLocale(state).timeZone !== startupTimeZone &&
    !selectIsPracticeActive(state);

  startListening({
    predicate: (_action, state, previousState) =>
      selectShouldReload(state) && !selectShouldReload(previousState),
    effect: async (_action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      await listenerApi.delay(RELOAD_DELAY_MS);
      // An empty task resolves after every queued write.
      await journal.getOpenJournal().database.read(async () => undefined);
      if (selectShouldReload(listenerApi.getState())) await services.lifecycle.reload();
    },
  });
}
