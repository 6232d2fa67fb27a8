import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say an alert's words, which a phone does not do for the role alone. */
export function useReadOut(words: string | null | undefined) {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
