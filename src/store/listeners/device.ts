import type { AppStatus } from '../../types/services/system';
import { selectDeviceLocale } from '../selectors';
import { appStatusChanged, clockTicked, deviceLocaleChanged } from '../slices/device';
import type { ListenerContext } from '../types';

/** Copies the clock, the locale and the app's status into the store. */
export function registerDeviceListeners({
  services,
  dispatch,
  getState,
  flushPersistedState,
}: ListenerContext): void {
  function readClockAndLocale(): void {
    const locale = services.locale.getDeviceLocale();
    if (JSON.stringify(locale) !== JSON.stringify(selectDeviceLocale(getState()))) {
      dispatch(deviceLocaleChanged(locale));
    }
    dispatch(clockTicked(services.clock.getNowMs()));
  }

  function handleStatus(status: AppStatus): void {
    readClockAndLocale();
    dispatch(appStatusChanged(status));
    if (status === 'background') void flushPersistedState();
  }

  handleStatus(services.lifecycle.getStatus());
  services.lifecycle.addStatusListener(handleStatus);
  services.clock.addMinuteListener(readClockAndLocale);
}
