import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Strip } from '@/components/ui/Strip';
import { Text, useTextScale } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/lib/i18n';
import { space } from '@/lib/theme';
import type { Person } from '@/types/people';

const PERSON_WIDTH = 76;

interface Props {
  people: Person[];
  /** What a tap does, for screen readers, where that is not to open the profile. */
  labelOf?: (person: Person) => string;
  onPress: (person: Person) => void;
}

/** Faces in a row that scrolls sideways. */
export function PersonStrip({ people, labelOf, onPress }: Props) {
  const { nameOf } = useText();
  const width = PERSON_WIDTH * useTextScale();
  return (
    <Strip>
      {people.map((person) => (
        <Touchable
          key={person.id}
          aria-label={labelOf?.(person)}
          style={[styles.person, { width }]}
          onPress={() => onPress(person)}
        >
          <Avatar person={person} size={48} />
          <Text variant="caption" tone="secondary" center numberOfLines={2} style={styles.name}>
            {nameOf(person)}
          </Text>
        </Touchable>
      ))}
    </Strip>
  );
}

const styles = StyleSheet.create({
  person: { alignItems: 'center', gap: space.xs, paddingVertical: space.xs },
  name: { alignSelf: 'stretch' },
});
