import { DarkTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { ToastHost } from '@/components/ui/Toast';
import { colors } from '@/lib/theme';

import { RouteGuard } from './RouteGuard';
import { useFontsReady } from './useFontsReady';

void SplashScreen.preventAutoHideAsync();

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.card, border: colors.border },
};

export function RootStack() {
  const isReady = useFontsReady();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="light" />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <RouteGuard routeName={route.name}>{children}</RouteGuard>}
      />
      <ToastHost />
    </ThemeProvider>
  );
}
