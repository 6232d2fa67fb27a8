import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';

import { applySystemTheme } from '@/lib/device/systemTheme';
import { useColors, useScheme } from '@/lib/theme';
import { usePreferences } from '@/store/usePreferences';

/** Hands the member's theme to what the kit does not draw: the navigators, the status bar and the platform. */
export function Themed({ children }: { children: ReactNode }) {
  const scheme = useScheme();
  const { page, card, border, text } = useColors();
  const followsSystem = usePreferences(({ theme }) => theme === 'system');
  useEffect(() => applySystemTheme({ scheme, followsSystem, ground: page }), [scheme, followsSystem, page]);

  const navigatorTheme = useMemo(() => {
    const colors = { ...DarkTheme.colors, background: page, card, border, text };
    return { ...DarkTheme, dark: scheme === 'dark', colors };
  }, [scheme, page, card, border, text]);
  return (
    <ThemeProvider value={navigatorTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
