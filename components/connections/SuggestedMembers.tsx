import { View } from 'react-native';

import { openMember } from '@/components/people/openMember';
import { Avatar } from '@/components/ui/Avatar';
import { SectionHead } from '@/components/ui/SectionHead';
import { Strip } from '@/components/ui/Strip';
import { cardSurface } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSuggestions } from '@/lib/hooks/useConnections';
import { prefetchMemberProfile } from '@/lib/hooks/useDirectory';
import { useText } from '@/lib/i18n';
import { space, themedStyles } from '@/lib/theme';
import type { Suggestion } from '@/types/connections';

import { ConnectionButtons } from './ConnectionButtons';

/** A strip of members worth connecting with. It shows nothing while there are none. */
export function SuggestedMembers() {
  const { t } = useText();
  const suggestions = useSuggestions().data?.items ?? [];
  if (suggestions.length === 0) return null;
  return (
    <>
      <SectionHead title={t('social.suggestions.title')} />
      <Strip>
        {suggestions.map((suggestion) => (
          <SuggestionCard key={suggestion.user.id} {...suggestion} />
        ))}
      </Strip>
    </>
  );
}

function SuggestionCard({ user, level, rating, reason, count }: Suggestion) {
  const { t, nameOf } = useText();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Touchable
        style={styles.member}
        onPressIn={() => prefetchMemberProfile(user.id)}
        onPress={() => openMember(user.id)}
      >
        <Avatar person={user} size={48} />
        <Text variant="strong" center numberOfLines={1} style={styles.name}>
          {nameOf(user)}
        </Text>
        <Text variant="caption" tone="muted" center tabular>
          {`${t(`common.levels.${level}`)} · ${rating}`}
        </Text>
        <Text variant="caption" tone="partner" center>
          {t(`social.suggestions.${reason}`, { count })}
        </Text>
      </Touchable>
      <ConnectionButtons person={user} status={null} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...cardSurface(colors), width: 156, padding: space.md, gap: space.sm },
  name: { alignSelf: 'stretch' },
  member: { flexGrow: 1, alignItems: 'center', gap: 2 },
}));
