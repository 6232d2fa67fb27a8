import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';

import { UpdatingMark } from '@/components/app/UpdatingMark';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { TapGuard } from '@/components/ui/taps/TapGuard';
import { ToastHost } from '@/components/ui/Toast';

import { RouteGuard } from './RouteGuard';
import { Themed } from './Themed';
import { useFontsReady } from './useFontsReady';

void SplashScreen.preventAutoHideAsync();

export function RootStack() {
  const isReady = useFontsReady();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Themed>
      <KeyboardProvider>
        <TapGuard>
          <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) => <RouteGuard routeName={route.name}>{children}</RouteGuard>}
          />
        </TapGuard>
      </KeyboardProvider>
      <UpdatingMark />
      <ToastHost />
    </Themed>
  );
}
