import { Text } from '@/components/ui/Text';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

export function Hello() {
  const { t } = useText();
  const [name] = useMe().user.displayName.split(' ');
  return (
    <Text variant="display" tone="accent" numberOfLines={2}>
      {t('home.greeting', { name })}
    </Text>
  );
}
