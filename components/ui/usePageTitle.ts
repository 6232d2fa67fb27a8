import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useText } from '@/lib/i18n';

/** Tells a browser what the page is called and which language it speaks. */
export function usePageTitle(title: string) {
  const { t, language } = useText();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return;
    document.title = `${title} · ${t('common.appName')}`;
    document.documentElement.lang = language;
  }, [isFocused, language, t, title]);
}
