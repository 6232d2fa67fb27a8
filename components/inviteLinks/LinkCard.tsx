import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FactRow } from '@/components/ui/FactRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useRevokeInviteLink } from '@/lib/hooks/useInviteLinks';
import { useText } from '@/lib/i18n';
import type { InviteLink } from '@/types/inviteLinks';

/** A link's terms and its Revoke button, under `children`. */
export function LinkCard({ link, children }: { link: InviteLink; children: ReactNode }) {
  const { t, nameOf } = useText();
  const { dateTime } = useClubTime();
  const revoke = useRevokeInviteLink();

  return (
    <Card
      actions={
        <ConfirmButton
          compact
          label={t('social.links.revoke')}
          accessibilityLabel={t('social.links.revokeOf', { name: nameOf(link.createdBy) })}
          title={t('social.links.revokeTitle')}
          message={t('social.links.revokeMessage')}
          onConfirm={() => revoke.mutateAsync({ linkId: link.id })}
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
    </Card>
  );
}
