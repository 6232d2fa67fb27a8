import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FactRow } from '@/components/ui/FactRow';
import { toast } from '@/components/ui/Toast';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useWithdrawRegistration } from '@/lib/hooks/useEvents';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { withdrawalDeadline, withdrawalProblem } from '@/lib/rules/events';
import type { EventSummary, MyRegistration } from '@/types/events';

interface Props {
  event: EventSummary;
  entry: MyRegistration;
  compact?: boolean;
}

/** The way out of an event with its deadline, or the reason that there is none. */
export function Withdrawal({ event, entry, compact }: Props) {
  const { t, explain } = useText();
  const { dayTime } = useClubTime();
  const { user } = useMe();
  const club = useClub();
  const withdraw = useWithdrawRegistration(() => toast(t('events.withdrawn')));
  const problem = withdrawalProblem(club, event, entry, useNow());

  if (problem) return <FactRow icon="lock-closed-outline" text={explain(problem)} />;
  if (entry.team && entry.team.captainId !== user.id) {
    return <FactRow icon="information-circle-outline" text={t('events.captainWithdraws')} />;
  }

  return (
    <>
      <FactRow
        icon="time-outline"
        text={t('events.withdrawBy', { when: dayTime(withdrawalDeadline(club, event, entry)) })}
      />
      <ConfirmButton
        compact={compact}
        variant={compact ? 'exit' : 'dangerLine'}
        label={t(entry.team ? 'events.withdrawTeam' : 'events.withdraw')}
        title={t('events.withdrawTitle', { title: event.title })}
        message={t('events.withdrawMessage')}
        cancelLabel={t('events.stayIn')}
        onConfirm={() => withdraw.mutateAsync({ eventId: event.id, teamId: entry.team?.id })}
      />
    </>
  );
}
