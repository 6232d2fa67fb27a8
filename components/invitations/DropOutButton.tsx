import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { toast } from '@/components/ui/Toast';
import { useAgreedMatch, useLeaveAgreedMatch } from '@/lib/hooks/useAgreedMatches';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { isComingFor } from '@/lib/rules/invitations';

/** Nothing unless the member plays in the match and can still leave it. Its booking's owner cancels that instead. */
export function DropOutButton({ agreedMatchId, compact }: { agreedMatchId: string; compact?: boolean }) {
  const { t } = useText();
  const { dayTime } = useClubTime();
  const myId = useMe().user.id;
  const now = useNow();
  const match = useAgreedMatch(agreedMatchId).data;
  const leave = useLeaveAgreedMatch();
  if (!match || !isComingFor(match, myId, now) || match.booking?.owner.id === myId) return null;

  const step = match.players.length === 1 ? 'callOff' : 'dropOut';
  const when = { when: dayTime(match.start) };
  return (
    <ConfirmButton
      compact={compact}
      variant={compact ? 'exit' : 'dangerLine'}
      label={t(`social.match.${step}.label`)}
      title={t(`social.match.${step}.title`)}
      message={t(`social.match.${step}.message`)}
      cancelLabel={t('social.invitations.keep')}
      onConfirm={async () => {
        await leave.mutateAsync({ agreedMatchId });
        toast(t(`social.match.${step}.done`, when), 'muted');
      }}
    />
  );
}
