import { ScrollView, StyleSheet } from 'react-native';

import { openMember } from '@/components/members/MemberRow';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/lib/i18n';
import { space } from '@/lib/theme';
import type { Person } from '@/types/people';

export function MutualConnections({ people }: { people: Person[] }) {
  const { t, nameOf } = useText();
  if (people.length === 0) return null;
  return (
    <Card title={t('social.suggestions.mutualConnections', { count: people.length })}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
        {people.map((person) => (
          <Touchable key={person.id} style={styles.person} onPress={() => openMember(person.id)}>
            <Avatar person={person} size={48} />
            <Text variant="caption" tone="secondary" center numberOfLines={2}>
              {nameOf(person)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
  person: { width: 76, alignItems: 'center', gap: space.xs },
});
