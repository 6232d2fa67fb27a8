import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { edge, radius, space, themedStyles, useTones } from '@/lib/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { cardSurface } from './surfaces';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title?: string;
  /** The title is a name or a headline that someone typed. */
  typedTitle?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  highlight?: 'accent' | 'partner';
  cancelled?: boolean;
  /** Buttons. They sit outside the pressable part, since a button cannot hold another. */
  actions?: ReactNode;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card(props: Props) {
  const styles = useStyles();
  const { title, trailing, onPress, highlight, cancelled, actions, children } = props;
  const tones = useTones();
  const content = (
    <>
      {title !== undefined && (
        <Row spread>
          <Text variant="cardTitle" typed={props.typedTitle} tone={cancelled ? 'muted' : highlight}>
            {title}
          </Text>
          {trailing ?? (onPress && <Icon name="chevron-forward" tone="muted" size={18} />)}
        </Row>
      )}
      {children}
    </>
  );
  return (
    <View
      style={[
        styles.card,
        highlight && { borderColor: edge(tones[highlight]) },
        cancelled && styles.cancelled,
        props.style,
      ]}
    >
      {onPress ? (
        <Touchable onPress={() => onPress()} aria-label={props.accessibilityLabel} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: cardSurface(colors),
  cancelled: { borderLeftWidth: 3, borderLeftColor: colors.danger },
  body: { padding: space.lg, gap: space.sm, borderRadius: radius.card },
  actions: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.sm },
}));
