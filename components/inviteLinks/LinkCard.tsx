import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FactRow } from '@/components/ui/FactRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useRevokeInviteLink } from '@/lib/hooks/useInviteLinks';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { InviteLink } from '@/types/inviteLinks';

/** A link's terms and its Revoke button, under `children`. */
export function LinkCard({ link, children }: { link: InviteLink; children: ReactNode }) {
  const { t, nameOf } = useText();
  const { dateTime } = useClubTime();
  const revoke = useRevokeInviteLink();
  const [asking, setAsking] = useState(false);

  return (
    <Card
      actions={
        <Button
          compact
          variant="dangerLine"
          label={t('social.links.revoke')}
          accessibilityLabel={t('social.links.revokeOf', { name: nameOf(link.createdBy) })}
          disabled={!useOnline()}
          onPress={() => setAsking(true)}
        />
      }
    >
      {children}
      <FactRow
        icon={link.approves ? 'flash-outline' : 'shield-checkmark-outline'}
        tone={link.approves ? 'accent' : undefined}
        text={t(link.approves ? 'social.links.approves' : 'social.links.needsApproval')}
      />
      <FactRow icon="time-outline" text={t('social.links.validUntil', { when: dateTime(link.expiresAt) })} />
      {link.uses > 0 && <FactRow icon="people-outline" text={t('social.links.uses', { count: link.uses })} />}
      <ConfirmDialog
        danger
        visible={asking}
        title={t('social.links.revokeTitle')}
        message={t('social.links.revokeMessage')}
        confirmLabel={t('social.links.revoke')}
        loading={revoke.isPending}
        problem={revoke.error?.problem}
        onConfirm={() => revoke.mutate({ linkId: link.id }, { onSuccess: () => setAsking(false) })}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}
