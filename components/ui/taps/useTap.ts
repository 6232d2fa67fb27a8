import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import type { Placed } from '@/lib/rules/taps';

import { controls, takeTap } from './touches';

export interface TapOptions {
  /** What the control says that it does. */
  meaning?: string;
  /** Quick taps in a row are meant, as on a stepper. */
  repeats?: boolean;
  /** It lies behind other controls, and has no place of its own. */
  isBackdrop?: boolean;
}

/** Spread `props` on the control's view, and act on a press only if `isMeant()`. */
export function useTap({ meaning = '', repeats, isBackdrop }: TapOptions) {
  const ref = useRef<View>(null);
  const navigation = use(NavigationContext);

  function locate() {
    let placed: Placed<object> | null = null;
    if (isBackdrop || navigation?.isFocused() === false) return null;
    // The answer comes before this returns.
    ref.current?.measureInWindow((x, y, width, height) => {
      placed = { control: ref, meaning, box: { x, y, width, height } };
    });
    return placed;
  }

  useEffect(() => {
    controls.add(locate);
    return () => void controls.delete(locate);
  });

  return { props: { ref }, isMeant: () => takeTap(locate, repeats) };
}
