import { StyleSheet, View } from 'react-native';

import { avatarPastels, fonts, radius, useColors } from '@/lib/theme';
import { isFormerMember } from '@/types/constants';
import type { Person } from '@/types/people';

import { Icon } from './Icon';
import { initialsOf } from './initials';
import { ServerImage } from './ServerImage';
import { Text } from './Text';

const pastelOf = ({ id }: Person) => avatarPastels[id.charCodeAt(id.length - 1) % avatarPastels.length];

interface Props {
  person: Person;
  size?: 26 | 32 | 48 | 64 | 96;
}

/** Decorative, like an icon: show the name beside it. */
export function Avatar({ person, size = 32 }: Props) {
  const colors = useColors();
  const gone = isFormerMember(person);
  const backgroundColor = gone ? colors.raised : pastelOf(person);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {gone ? (
        <Icon name="person" size={size / 2} tone="muted" />
      ) : (
        <Text
          tone="onAccent"
          allowFontScaling={false}
          style={[styles.initials, { fontSize: size * 0.4, lineHeight: size * 0.5 }]}
        >
          {initialsOf(person.displayName)}
        </Text>
      )}
      {person.photoUrl && <ServerImage path={person.photoUrl} alt="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { fontFamily: fonts.strong },
});
