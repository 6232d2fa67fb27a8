import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, space, themedStyles, useAccent } from '@/lib/theme';

import { Gradient } from './Gradient';
import { AboveKeyboard, FormScroll } from './keyboard';
import { Column, Fill } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { ScrollPadding } from './scrollPadding';
import { useRefreshControl } from './useRefreshControl';

const FLOATING_CLEARANCE = 72;

export interface FrameProps {
  footer?: ReactNode;
  floating?: ReactNode;
  /** False around a list or a grid, which scrolls by itself. */
  scroll?: boolean;
  /** Uses the whole window instead of a centred column. */
  wide?: boolean;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

interface Props extends FrameProps {
  header?: ReactNode;
  /** A tab bar already keeps clear of the home bar. */
  aboveTabs?: boolean;
}

/** What a phone held sideways keeps for its camera, on both sides alike. */
export function useSideInset() {
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right);
}

/** The room on each side of the centred column. */
export const useColumnMargin = () =>
  Math.max(useSideInset(), (useWindowDimensions().width - COLUMN_WIDTH) / 2);

/** What every screen shares: the page, the safe areas, the column, scrolling and the keyboard. */
export function Frame({
  header,
  aboveTabs,
  footer,
  floating,
  scroll = true,
  wide,
  onRefresh,
  children,
}: Props) {
  const styles = useStyles();
  const { accent } = useAccent();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const homeBar = aboveTabs ? 0 : insets.bottom;
  const notch = useSideInset();
  const centred = { marginHorizontal: useColumnMargin() };
  const column = wide ? { marginHorizontal: notch } : centred;
  const padding = {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xl + (floating ? FLOATING_CLEARANCE : 0),
  };
  const foot = (
    <View>
      {floating ? <View style={column}>{floating}</View> : null}
      {footer ? (
        <View style={styles.footerBar}>
          <Column gap="sm" style={[styles.footer, column]}>
            {footer}
          </Column>
        </View>
      ) : null}
    </View>
  );

  return (
    <View role="main" style={[styles.page, { paddingTop: insets.top, paddingBottom: homeBar }]}>
      <Gradient from={`${accent}00`} to={`${accent}12`} style={styles.wash} />
      <View style={centred}>{header}</View>
      <OfflineBanner />
      <ScrollPadding value={padding}>
        {scroll ? (
          <FormScroll
            footer={foot}
            bottomInset={homeBar}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, padding, column]}
          >
            {children}
          </FormScroll>
        ) : (
          <AboveKeyboard style={styles.fill}>
            <Fill style={column}>{children}</Fill>
            {foot}
          </AboveKeyboard>
        )}
      </ScrollPadding>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  wash: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '45%', pointerEvents: 'none' },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md },
  footerBar: { backgroundColor: colors.page, borderTopWidth: 1, borderTopColor: colors.border },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
