import { useEffect } from 'react';
import { Animated, Modal, StyleSheet, useAnimatedValue } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { TopLayerProps } from './TopLayer';

const FADE_MS = 180;

/**
 * iOS takes one modal transition at a time: two that close together leave one over the app, swallowing every
 * touch, and one that opens while another fades out never shows. So a stack has one modal, which does not animate.
 */
export function TopLayer({ isNested, onClose, children }: TopLayerProps) {
  const opacity = useAnimatedValue(0);
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: true }).start();
  }, [opacity]);

  const content = (
    // Keeps a touch from reaching the button or card that this layer was opened in.
    <Animated.View onStartShouldSetResponder={() => true} style={[StyleSheet.absoluteFill, { opacity }]}>
      {children}
    </Animated.View>
  );
  return isNested ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal transparent onRequestClose={onClose}>
      {content}
    </Modal>
  );
}
