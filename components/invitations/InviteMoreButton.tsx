import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { Invitation } from '@/types/invitations';

/** Opens the invitation form on the same proposed match. */
export function InviteMoreButton({ invitation: { start, format } }: { invitation: Invitation }) {
  const { t } = useText();
  return (
    <Button
      compact
      variant="outline"
      label={t('social.invitations.inviteMore')}
      disabled={!useOnline()}
      onPress={() => router.push({ pathname: '/invite', params: { proposedAt: start, format } })}
    />
  );
}
