import type { ReactNode } from 'react';

import { Fill } from '../Layout';
import { noteTouch, rememberControls, renewLastTap } from './touches';
import { useOutsideChanges } from './useOutsideChanges';

/** Keeps a tap from landing on what the member did not aim at. docs/adr/0025-taps.md has the two rules. */
export function TapGuard({ children }: { children: ReactNode }) {
  useOutsideChanges(rememberControls, renewLastTap);
  return (
    // Taking a touch here keeps it from everything inside, sheets and the tab bar included.
    <Fill
      onStartShouldSetResponderCapture={({ nativeEvent }) =>
        noteTouch({ x: nativeEvent.pageX, y: nativeEvent.pageY }).isSecondTap
      }
    >
      {children}
    </Fill>
  );
}
