import { Component, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import { toErrorInfo, type ErrorInfo } from '../../core';
import { createStyles } from '../../theme';
import { Screen, ScreenScrollView } from '../layout/Screen';
import { OverlayProvider } from '../overlays/Overlay';
import { AppLogo } from '../primitives/AppLogo';
import { ErrorBanner } from './ErrorBanner';

interface FallbackProps {
  error: unknown;
  onRetry: () => void;
}

interface ErrorBoundaryProps {
  /** Defaults to `ErrorScreen`. */
  Fallback?: ComponentType<FallbackProps>;
  children: ReactNode;
}

interface ErrorBoundaryState {
  error: ErrorInfo | null;
}

/** Replaces children that throw while rendering with `Fallback`. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { error: toErrorInfo(error) };
  }

  override render() {
    const { error } = this.state;
    const { Fallback = ErrorScreen, children } = this.props;
    if (!error) return children;
    return <Fallback error={error} onRetry={() => this.setState({ error: null })} />;
  }
}

/** A failure that leaves nothing else to show. It needs neither the store nor navigation. */
export function ErrorScreen({ error, onRetry }: FallbackProps) {
  const styles = useStyles();
  return (
    <OverlayProvider>
      <Screen>
        <ScreenScrollView contentContainerStyle={styles.content}>
          <View style={styles.logo}>
            <AppLogo />
          </View>
          <ErrorBanner error={error} onRetry={onRetry} />
        </ScreenScrollView>
      </Screen>
    </OverlayProvider>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { justifyContent: 'center', gap: spacing.space24 },
  logo: { alignItems: 'center' },
}));
