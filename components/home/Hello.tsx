import { Text } from '@/components/ui/Text';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

export function useGreeting() {
  const { t } = useText();
  const [name] = useMe().user.displayName.split(' ');
  return t('home.greeting', { name });
}

export function Hello() {
  return (
    <Text variant="display" typed tone="accent" numberOfLines={2}>
      {useGreeting()}
    </Text>
  );
}
