import { useEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary, ErrorScreen, HapticsContext, SnackbarProvider } from './components';
import { createI18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { LocaleSource, Platform } from './platform';
import { resolveLanguage, type AppSettings } from './settings';
import { RelaunchContext, ServicesContext } from './state/hooks';
import { ThemeProvider } from './theme';
import { useLaunch, type RunningApp } from './useLaunch';

export function App({ platform }: { platform: Platform }) {
  const { app, error, relaunch } = useLaunch(platform);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RelaunchContext value={relaunch}>{app && <AppContent {...app} />}</RelaunchContext>
          {error && (
            <AppearanceProvider locale={platform.locale} language="system" theme="system">
              <ErrorScreen error={error} onRetry={relaunch} />
            </AppearanceProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ services, store, isFirstRun }: RunningApp) {
  const { settings, chatTurns, haptics, locale } = services;
  const { language, theme } = useSyncExternalStore(settings.subscribe, settings.getSettings);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => chatTurns.requestCheckpoint());
    return () => subscription.remove();
  }, [chatTurns]);

  return (
    <AppearanceProvider locale={locale} language={language} theme={theme}>
      <ErrorBoundary>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <HapticsContext value={haptics}>
              <SnackbarProvider>
                <RootNavigator isFirstRun={isFirstRun} />
              </SnackbarProvider>
            </HapticsContext>
          </StoreProvider>
        </ServicesContext>
      </ErrorBoundary>
    </AppearanceProvider>
  );
}

interface AppearanceProviderProps extends Pick<AppSettings, 'language' | 'theme'> {
  locale: LocaleSource;
  children: ReactNode;
}

function AppearanceProvider({ locale, language, theme, children }: AppearanceProviderProps) {
  const resolvedLanguage = resolveLanguage(language, locale.getLocales());
  const i18n = useMemo(() => createI18n(resolvedLanguage), [resolvedLanguage]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider setting={theme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
