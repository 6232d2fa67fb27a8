import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, themedStyles } from '@/lib/theme';

import { useTap } from './taps/useTap';
import { ToastHost } from './Toast';
import { TopLayer } from './TopLayer';

interface Props {
  label: string;
  /** Called for a tap on the scrim, Android's back button and Escape. */
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** How a dialog tells the sheet around it that it covers that sheet. */
const CoverParent = createContext<((isCovered: boolean) => void) | null>(null);

/** The scrim under a sheet or dialog. */
export function Overlay({ label, onClose, style, children }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [isCovered, setCovered] = useState(false);
  const tap = useTap({ isBackdrop: true });
  const coverParent = use(CoverParent);
  useEffect(() => {
    coverParent?.(true);
    return () => coverParent?.(false);
  }, [coverParent]);

  // The browser's back button or a notification can change the screen while this is open. It waits for the return.
  if (!useIsFocused()) return null;
  return (
    <TopLayer label={label} isNested={coverParent !== null} isCovered={isCovered} onClose={onClose}>
      <Pressable
        {...tap.props}
        accessible={false}
        tabIndex={-1}
        onPress={() => tap.isMeant() && onClose()}
        style={styles.scrim}
      />

      <View style={[styles.layer, { paddingTop: top + space.xl }, style]} onAccessibilityEscape={onClose}>
        <CoverParent value={setCovered}>{children}</CoverParent>
      </View>

      <ToastHost />
    </TopLayer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  layer: { flex: 1, pointerEvents: 'box-none' },
}));
