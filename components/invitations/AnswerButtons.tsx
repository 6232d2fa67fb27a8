import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { quickAction } from '@/components/ui/quickAction';
import { toast } from '@/components/ui/Toast';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useAcceptInvitation, useClash, useDeclineInvitation } from '@/lib/hooks/useInvitations';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { Invitation } from '@/types/invitations';

/** Accept and decline for a pending invitation, under any reason to think twice. */
export function AnswerButtons({ invitation }: { invitation: Invitation }) {
  const { t, nameOf } = useText();
  const { time, timeRange } = useClubTime();
  const accept = useAcceptInvitation();
  const decline = useDeclineInvitation();
  const clash = useClash(invitation);
  const disabled = !useOnline() || accept.isPending || decline.isPending;
  const input = { invitationId: invitation.id };
  const named = { name: nameOf(invitation.from) };

  return (
    <Column gap="sm">
      {invitation.full && <Notice tone="muted" icon="people" message={t('errors.session_full')} />}
      {clash && !invitation.full && (
        <Notice
          icon="warning"
          message={t('social.invitations.clash', {
            when: clash.end > clash.start ? timeRange(clash.start, clash.end) : time(clash.start),
          })}
        />
      )}
      <Row equal>
        <Button
          compact
          variant="outline"
          label={t('common.decline')}
          accessibilityLabel={t('social.invitations.declineFrom', named)}
          disabled={disabled}
          loading={decline.isPending}
          onPress={() =>
            quickAction(decline.mutateAsync(input), () =>
              toast(t('social.invitations.declined', named), 'muted'),
            )
          }
        />
        <Button
          compact
          label={t('common.accept')}
          accessibilityLabel={t('social.invitations.acceptFrom', named)}
          disabled={disabled || invitation.full}
          loading={accept.isPending}
          onPress={() =>
            quickAction(accept.mutateAsync(input), () => toast(t('social.invitations.accepted')))
          }
        />
      </Row>
    </Column>
  );
}
