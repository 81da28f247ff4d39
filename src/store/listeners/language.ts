import { i18n } from '../../i18n';
import { selectUiLanguage } from '../selectors';
import type { ListenerContext } from '../types';

export function registerLanguageListeners({ startListening, getState }: ListenerContext): void {
  startListening({
    predicate: (_action, state) => selectUiLanguage(state) !== i18n.language,
    effect: async () => {
      await i18n.changeLanguage(selectUiLanguage(getState()));
    },
  });
}
