import { useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useLanguage } from '../i18n';
import { ThemeContext } from './hooks';
import { createPaperTheme } from './libraryThemes';
import { createTheme } from './theme';

interface ThemeProviderProps {
  setting: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ setting, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const language = useLanguage();
  const isDark = (setting === 'system' ? systemScheme : setting) === 'dark';
  const theme = useMemo(() => createTheme(isDark, language), [isDark, language]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
