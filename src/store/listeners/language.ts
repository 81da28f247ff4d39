import { i18n } from '../../i18n';
import { selectFormatters, selectUiLanguage } from '../selectors';
import type { ListenerContext } from '../types';

export function registerLanguageListeners({ startListening, getState }: ListenerContext): void {
  // i18next's own formatter ignores the region, which decides the digits of Arabic.
  i18n.services.formatter?.add('number', (value) =>
    selectFormatters(getState()).formatNumber(value),
  );

  startListening({
    predicate: (_action, state) => selectUiLanguage(state) !== i18n.language,
    effect: async () => {
      await i18n.changeLanguage(selectUiLanguage(getState()));
    },
  });
}
