import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, useAnimatedValue, type ViewProps } from 'react-native';

export interface EnterProps extends ViewProps {
  /** How it arrives. Without one it is a plain view. */
  motion: 'fade' | 'rise' | 'drop' | 'grow' | undefined;
}

const DURATION_MS = 200;
const DISTANCE = 24;

let isMotionReduced = false;
const setMotionReduced = (isReduced: boolean) => (isMotionReduced = isReduced);
void AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setMotionReduced);

/** A view that moves gently into place when it mounts, unless the member asked for less motion. */
export function Enter({ motion: asked, style, ...props }: EnterProps) {
  const [motion] = useState(isMotionReduced ? undefined : asked);
  const progress = useAnimatedValue(0);
  useEffect(() => {
    if (!motion) return;
    const easing = Easing.out(Easing.cubic);
    Animated.timing(progress, { toValue: 1, duration: DURATION_MS, easing, useNativeDriver: true }).start();
  }, [motion, progress]);

  const between = (from: number, to: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const transform =
    motion === 'grow'
      ? [{ scale: between(0.92, 1) }]
      : [{ translateY: between(motion === 'rise' ? DISTANCE : motion === 'drop' ? -DISTANCE : 0, 0) }];
  return <Animated.View {...props} style={[style, motion && { opacity: progress, transform }]} />;
}
