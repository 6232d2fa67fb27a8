import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { serverOrigin } from '@/lib/client/serverOrigin';
import { fonts, useAccent, useColors } from '@/lib/theme';

import { initialsOf } from './initials';
import { Text } from './Text';

interface Props {
  club: { name: string; logoUrl?: string | null };
  size?: number;
}

/** A club's logo, or its initials until it has one. Decorative: show the name beside it. */
export function ClubLogo({ club: { name, logoUrl }, size = 48 }: Props) {
  const { accent } = useAccent();
  const { paper } = useColors();
  const frame = {
    width: size,
    height: size,
    borderRadius: size / 4,
    backgroundColor: logoUrl ? paper : accent,
  };
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      {logoUrl ? (
        <Image
          source={serverOrigin() + logoUrl}
          alt=""
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          tone="onAccent"
          allowFontScaling={false}
          style={[styles.initials, { fontSize: size * 0.44, lineHeight: size * 0.54 }]}
        >
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { fontFamily: fonts.sport },
});
