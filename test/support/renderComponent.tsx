import { render, userEvent } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { phoneInsets, phoneSize } from '../../dev/phoneMetrics';
import { OverlayProvider, SnackbarProvider } from '../../src/components';
import { createI18n } from '../../src/i18n';
import { ThemeProvider } from '../../src/theme';

const i18n = createI18n('en');

export function ComponentProviders({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider
        initialMetrics={{ frame: { x: 0, y: 0, ...phoneSize }, insets: phoneInsets }}
      >
        <I18nextProvider i18n={i18n}>
          <ThemeProvider setting="dark">
            <SnackbarProvider>
              <OverlayProvider>{children}</OverlayProvider>
            </SnackbarProvider>
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders a shared component, without the store, the services or navigation. */
export function renderComponent(element: ReactElement) {
  // The sheet and the snackbar update from their libraries' timers, outside any `act` scope.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(element, { wrapper: ComponentProviders });
  return { user: userEvent.setup() };
}
