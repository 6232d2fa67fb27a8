import { ScrollView, StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/lib/i18n';
import { space } from '@/lib/theme';
import type { Person } from '@/types/people';

interface Props {
  people: Person[];
  /** What a tap does, for screen readers, where that is not to open the profile. */
  labelOf?: (person: Person) => string;
  onPress: (person: Person) => void;
}

/** Faces in a row that scrolls sideways. */
export function PersonStrip({ people, labelOf, onPress }: Props) {
  const { nameOf } = useText();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {people.map((person) => (
        <Touchable
          key={person.id}
          aria-label={labelOf?.(person)}
          style={styles.person}
          onPress={() => onPress(person)}
        >
          <Avatar person={person} size={48} />
          <Text variant="caption" tone="secondary" center numberOfLines={2} style={styles.name}>
            {nameOf(person)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm, paddingVertical: space.xs },
  person: { width: 72, alignItems: 'center', gap: space.xs },
  name: { alignSelf: 'stretch' },
});
