import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { ErrorState } from '../components/common/ErrorState';
import { ToastHost } from '../components/common/ToastHost';
import { PrivacyCover } from '../components/privacy/PrivacyCover';
import { useServices } from '../contexts/ServicesContext';
import { TextLanguageContext } from '../contexts/TextLanguageContext';
import { useTheme } from '../contexts/ThemeContext';
import { useToast } from '../contexts/ToastContext';
import { getTextDirection } from '../domain/language';
import { StartupFailureScreen } from '../screens/StartupFailureScreen';
import { useGetProgressQuery } from '../store/api/progress';
import { useAppSelector } from '../store/hooks';
import { selectSettings, selectUiLanguage } from '../store/selectors';
import { FONT_ASSETS } from '../theme/fontAssets';

import { RootNavigator } from './RootNavigator';

/** Keeps the splash screen up until the fonts and the journal are ready, or have failed. */
export function AppRoot(): ReactNode {
  const { lifecycle, views } = useServices();
  const { colors, isDark } = useTheme();
  const language = useAppSelector(selectUiLanguage);
  const startup = useAppSelector((state) => state.startup);
  const settingsWriteError = useAppSelector((state) => state.device.settingsWriteError);
  const { themeMode } = useAppSelector(selectSettings);
  const { showError } = useToast();
  const progressQuery = useGetProgressQuery(undefined, { skip: startup.status !== 'open' });
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  function renderContent(): ReactNode {
    if (!areFontsLoaded && !fontError) return null;
    if (startup.status === 'failed') return <StartupFailureScreen error={startup.error} />;
    const { data: progress, error, refetch } = progressQuery;
    if (progress !== undefined) return <RootNavigator isOnboarded={progress !== null} />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : null;
  }

  const content = renderContent();
  const isReady = content !== null;

  useEffect(() => {
    if (isReady) lifecycle.hideSplashScreen();
  }, [isReady, lifecycle]);

  const showSettingsError = useEffectEvent(showError);
  useEffect(() => {
    if (settingsWriteError) showSettingsError(settingsWriteError);
  }, [settingsWriteError]);

  return (
    <TextLanguageContext value={language}>
      <views.RootView direction={getTextDirection(language)} themeMode={themeMode}>
        <View style={[styles.root, { backgroundColor: colors.background }]}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <ErrorBoundary>{content}</ErrorBoundary>
          <ToastHost />
          {isReady && <PrivacyCover />}
        </View>
      </views.RootView>
    </TextLanguageContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
