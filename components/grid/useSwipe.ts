import { useState } from 'react';
import { PanResponder, StyleSheet } from 'react-native';

import { useStableCallback } from '@/lib/hooks/useStableCallback';

const SWIPE_DISTANCE = 30;

/** Props for a view that turns a page forward (1) on a swipe to the left, and back (-1) on one to the right. */
export function useSwipe(onTurn: (pages: number) => void) {
  const turn = useStableCallback(onTurn);
  const [responder] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dx) > SWIPE_DISTANCE && Math.abs(dx) > Math.abs(dy),
      onPanResponderRelease: (_, { dx }) => turn(-Math.sign(dx)),
    }),
  );
  return { ...responder.panHandlers, style: styles.swipeable };
}

// A browser would also take a swipe to the right as its own way back.
const styles = StyleSheet.create({ swipeable: { touchAction: 'pan-y pinch-zoom' } });
