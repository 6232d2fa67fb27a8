import { type Href, router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { goBack } from './navigation';

/** A link can open a screen with none underneath. Android's Back then follows the header's arrow, and stays in the app. */
export function useBackFallback(backTo: Href | null | undefined) {
  const navigation = useNavigation();
  const onBack = useEffectEvent(() => {
    if (backTo === null || !navigation.isFocused() || router.canGoBack()) return false;
    goBack(backTo);
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => listener.remove();
  }, []);
}
