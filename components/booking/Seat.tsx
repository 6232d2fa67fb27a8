import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, themedStyles } from '@/lib/theme';

const FACE = 48;

interface Props {
  /** An avatar, or the icon in an empty ring. */
  face: ReactNode;
  name: string;
  detail?: string;
  isFree?: boolean;
  /** A badge or a button in the top corner. */
  corner?: ReactNode;
  onPress?: () => void;
}

/** One place on the court. */
export function Seat({ face, name, detail, isFree, corner, onPress }: Props) {
  const styles = useStyles();
  const content = (
    <>
      {face}
      <Text
        variant={isFree ? 'small' : 'smallStrong'}
        tone={isFree ? 'muted' : 'text'}
        center
        numberOfLines={2}
      >
        {name}
      </Text>
      {detail ? (
        <Text variant="caption" tone="secondary" center>
          {detail}
        </Text>
      ) : null}
    </>
  );
  return (
    <View style={styles.seat}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {corner ? <View style={styles.corner}>{corner}</View> : null}
    </View>
  );
}

/** Stands for someone without a picture: a guest, or, when dashed, whoever takes a free place. */
export function Ring({ icon, dashed }: { icon: IconName; dashed?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, dashed ? styles.dashed : styles.filled]}>
      <Icon name={icon} size={22} tone="muted" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  seat: { width: '50%' },
  body: { alignItems: 'center', gap: 2, paddingVertical: space.md, paddingHorizontal: space.sm },
  corner: { position: 'absolute', top: 0, right: 0 },
  ring: {
    width: FACE,
    height: FACE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputEdge },
  filled: { backgroundColor: colors.raised },
}));
