import type { ReactNode } from 'react';
import { View } from 'react-native';

import { space, themedStyles, type Tone } from '@/lib/theme';

import { Row } from './Layout';
import { cardSurface } from './surfaces';
import { Text, useTextScale } from './Text';
import { Touchable } from './Touchable';

/** Room for the longest word of a label. */
const TILE_WIDTH = 88;

/** With large text, fewer tiles share a line, so that no word is broken. */
export const useTileWidth = () => ({ flexBasis: TILE_WIDTH * useTextScale() });

export function Tiles({ children }: { children: ReactNode }) {
  return (
    <Row wrap style={useStyles().row}>
      {children}
    </Row>
  );
}

interface Props {
  value: string | number;
  label: string;
  tone?: Tone;
  onPress?: () => void;
}

export function Tile({ value, label, tone, onPress }: Props) {
  const styles = useStyles();
  const style = [styles.tile, useTileWidth()];
  const content = (
    <>
      <Text variant="figure" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" tone="muted" center>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { alignItems: 'stretch' },
  tile: {
    ...cardSurface(colors),
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
}));
