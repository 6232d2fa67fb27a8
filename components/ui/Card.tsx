import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, edge, radius, space, useAccent } from '@/lib/theme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title?: string;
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
  const { title, trailing, onPress, highlight, cancelled, actions, children } = props;
  const pair = useAccent();
  const content = (
    <>
      {title !== undefined && (
        <Row spread>
          <Text variant="cardTitle" tone={cancelled ? 'muted' : highlight}>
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
        highlight && { borderColor: edge(pair[highlight]) },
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

export const cardSurface = {
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: radius.card,
} as const;

const styles = StyleSheet.create({
  card: cardSurface,
  cancelled: { borderLeftWidth: 3, borderLeftColor: colors.danger },
  body: { padding: space.lg, gap: space.sm, borderRadius: radius.card },
  actions: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.sm },
});
