import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { space } from '@/lib/theme';

import type { PinnedFrameProps } from './pinnedFrameProps';

/** The side column scrolls with the body; the header follows it on the UI thread, so neither waits for scripts. */
export function PinnedFrame(props: PinnedFrameProps) {
  const { header, side, children, headerHeight, sideWidth, bodyWidth, top, anchor } = props;
  const vertical = useRef<ScrollView>(null);
  const refreshControl = useRefreshControl(props.onRefresh);
  const [left] = useState(() => new Animated.Value(0));
  const [headerShift] = useState(() => Animated.multiply(left, -1));
  const [firstOffset] = useState({ x: 0, y: top ?? 0 });

  const scrollToTop = useEffectEvent(() => {
    if (top !== null) vertical.current?.scrollTo({ y: top, animated: false });
  });
  useEffect(() => scrollToTop(), [anchor]);

  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { x: left } } }], {
    useNativeDriver: true,
    listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      props.onScrollAcross(nativeEvent.contentOffset.x),
  });

  return (
    <View style={styles.frame}>
      <View style={[styles.header, { height: headerHeight, marginLeft: sideWidth }]}>
        <Animated.View style={[styles.row, { width: bodyWidth, transform: [{ translateX: headerShift }] }]}>
          {header}
        </Animated.View>
      </View>
      <ScrollView
        ref={vertical}
        contentOffset={firstOffset}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <View style={{ width: sideWidth }}>{side}</View>
        <Animated.ScrollView horizontal onScroll={onScroll} scrollEventThrottle={16} style={styles.frame}>
          <View style={[styles.body, { width: bodyWidth }]}>{children}</View>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { overflow: 'hidden' },
  row: { flex: 1, flexDirection: 'row' },
  content: { flexDirection: 'row', paddingBottom: space.sm },
  body: { marginRight: space.sm },
});
