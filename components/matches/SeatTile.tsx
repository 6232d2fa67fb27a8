import { View } from 'react-native';

import { signed } from '@/components/rating/figures';
import { RatingChange } from '@/components/rating/RatingChange';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { cardSurface } from '@/components/ui/surfaces';
import { Text, useRoomForText } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/lib/i18n';
import { themedStyles, radius, space } from '@/lib/theme';
import type { Person } from '@/types/people';

/** With less, the name needs the whole tile. */
const ROOM_FOR_FACE = 360;

interface Props {
  person: Person;
  rating?: number;
  /** The change that a win and a loss would bring. */
  stakes?: { win: number; loss: number };
  /** Absent for the recorder, who cannot be replaced. */
  onPress?: () => void;
}

export function SeatTile({ person, rating, stakes, onPress }: Props) {
  const styles = useStyles();
  const { t } = useText();
  const hasFace = useRoomForText() >= ROOM_FOR_FACE;
  const name = person.displayName;
  const spoken = [
    onPress ? t('matches.record.changePlayer', { name }) : name,
    stakes && t('matches.record.stakes', { rating, win: signed(stakes.win), loss: signed(stakes.loss) }),
  ];
  const label = spoken.filter(Boolean).join('. ');
  const content = (
    <>
      <Row>
        {hasFace && <Avatar person={person} size={26} />}
        <Text variant="smallStrong" numberOfLines={2}>
          {name}
        </Text>
      </Row>
      <Row spread wrap gap="xs">
        <Text variant="small" tone="muted" tabular>
          {rating}
        </Text>
        {stakes && (
          <Row>
            <RatingChange change={stakes.win} />
            <RatingChange change={stakes.loss} />
          </Row>
        )}
      </Row>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.seat}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.seat}>
      {content}
    </View>
  );
}

export function EmptySeat({
  label,
  invalid,
  onPress,
}: {
  label: string;
  invalid: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.seat, styles.empty, invalid && styles.invalid]}
    >
      <Icon name="person-add-outline" tone="accent" />
      <Text variant="smallStrong" tone="secondary" center>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  seat: {
    ...cardSurface(colors),
    borderRadius: radius.input,
    flexGrow: 1,
    minHeight: 72,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
  },
  empty: {
    alignItems: 'center',
    backgroundColor: 'transparent',
    borderStyle: 'dashed',
    borderColor: colors.inputEdge,
  },
  invalid: { borderColor: colors.dangerText },
}));
