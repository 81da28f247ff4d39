import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from './src/contexts/ServicesContext';
import { ThemeProvider } from './src/contexts/ThemeContext';
import { ToastProvider } from './src/contexts/ToastContext';
import { i18n } from './src/i18n';
import { AppRoot } from './src/navigation/AppRoot';
import { getStore } from './src/store/createStore';
import type { Services } from './src/types/services';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={getStore(services)}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <ToastProvider>
              <GestureHandlerRootView>
                <KeyboardProvider>
                  <AppRoot />
                </KeyboardProvider>
              </GestureHandlerRootView>
            </ToastProvider>
          </ThemeProvider>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
