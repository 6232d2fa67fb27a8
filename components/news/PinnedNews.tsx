import { router } from 'expo-router';

import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Fill } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTinted } from '@/components/ui/useTinted';
import { usePinnedNews } from '@/lib/hooks/useNews';
import { useText } from '@/lib/i18n';
import { radius, space } from '@/lib/theme';

/** The news that an admin marked as urgent, for the top of Home. */
export function PinnedNews() {
  const { t } = useText();
  const tinted = useTinted('danger');
  return usePinnedNews().map(({ id, title, body }) => (
    <Touchable
      key={id}
      aria-label={t('notifications.types.news.urgent', { news: title })}
      onPress={() => router.push(`/news/${id}`)}
      style={[styles.pinned, tinted]}
    >
      <Icon name="megaphone" tone="danger" />
      <Fill>
        <Text variant="strong">{title}</Text>
        <Text variant="small" numberOfLines={2}>
          {body.replace(/\s+/g, ' ')}
        </Text>
      </Fill>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  pinned: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
