import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold_Italic } from '@expo-google-fonts/barlow/700Bold_Italic';
import { useFonts } from 'expo-font';
import { DarkTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { ToastHost } from '@/components/ui/Toast';
import { colors, fonts } from '@/lib/theme';

import { RouteGuard } from './RouteGuard';

void SplashScreen.preventAutoHideAsync();

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.card, border: colors.border },
};

export function RootStack() {
  const [loaded, failure] = useFonts({
    [fonts.regular]: Barlow_400Regular,
    [fonts.strong]: Barlow_600SemiBold,
    [fonts.sport]: Barlow_700Bold_Italic,
  });
  // A browser redraws text when its font arrives, so there the screen loads alongside the fonts.
  const isReady = loaded || failure !== null || Platform.OS === 'web';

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
