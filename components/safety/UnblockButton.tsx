import { Button } from '@/components/ui/Button';
import { quickAction } from '@/components/ui/quickAction';
import { toast } from '@/components/ui/Toast';
import { useOnline } from '@/lib/hooks/useOnline';
import { useUnblockMember } from '@/lib/hooks/useSafety';
import { useText } from '@/lib/i18n';
import type { Person } from '@/types/people';

export function UnblockButton({ person }: { person: Person }) {
  const { t, nameOf } = useText();
  const unblock = useUnblockMember();
  const named = { name: nameOf(person) };
  return (
    <Button
      compact
      variant="outline"
      label={t('social.safety.unblock')}
      accessibilityLabel={t('social.safety.unblockName', named)}
      disabled={!useOnline()}
      loading={unblock.isPending}
      onPress={() =>
        quickAction(unblock.mutateAsync({ userId: person.id }), () =>
          toast(t('social.safety.unblocked', named)),
        )
      }
    />
  );
}
