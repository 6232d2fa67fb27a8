import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useText } from '@/lib/i18n';
import type { Problem } from '@/types/errors';

/** A problem in words. They are also read out, which a phone does not do for the role `alert` alone. */
export function useSpokenProblem(problem: Problem | null | undefined) {
  const { explain } = useText();
  const words = problem && explain(problem);
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
  return words;
}
