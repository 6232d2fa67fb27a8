import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useText } from '@/lib/i18n';
import { radius, space, themedStyles, useAccent } from '@/lib/theme';
import type { Person } from '@/types/people';

import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Fill } from './Layout';
import { cardSurface } from './surfaces';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  person: Person;
  detail?: string;
  /** Under the name, where it leaves the name its whole line. */
  badge?: ReactNode;
  leading?: ReactNode;
  /** Beside the pressable part, so it may be a button. In a checkbox it stands before the tick. */
  trailing?: ReactNode;
  /** Buttons on a line of their own. */
  actions?: ReactNode;
  /** Makes the row a checkbox. */
  selected?: boolean;
  /** Without a surface of its own, for use inside a card. */
  plain?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function PersonRow(props: Props) {
  const styles = useStyles();
  const { person, detail, badge, leading, trailing, actions, selected, plain, disabled, onPress } = props;
  const { nameOf } = useText();
  const { accentText } = useAccent();
  const checkable = selected !== undefined;
  const content = (
    <>
      {leading}
      <Avatar person={person} />
      <Fill>
        <Text variant="strong" numberOfLines={2}>
          {nameOf(person)}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
        {badge}
      </Fill>
      {checkable && trailing}
      {checkable && (
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone={selected ? 'accent' : 'muted'}
        />
      )}
    </>
  );
  return (
    <View style={[!plain && styles.surface, selected && { borderColor: accentText }]}>
      <View style={styles.line}>
        {onPress ? (
          <Touchable
            role={checkable ? 'checkbox' : 'button'}
            aria-checked={selected}
            disabled={disabled}
            onPress={() => onPress()}
            style={styles.person}
          >
            {content}
          </Touchable>
        ) : (
          <View style={styles.person}>{content}</View>
        )}
        {trailing && !checkable ? <View>{trailing}</View> : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  surface: {
    ...cardSurface(colors),
    borderRadius: radius.input,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  person: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  actions: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.sm },
}));
