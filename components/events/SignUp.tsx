import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { toast, toastProblem } from '@/components/ui/Toast';
import { haptics } from '@/lib/device/haptics';
import { useRegister } from '@/lib/hooks/useEvents';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { isPastCutoff } from '@/lib/rules/booking';
import { placesLeft, registrationProblem } from '@/lib/rules/events';
import type { EventSummary } from '@/types/events';

import { TeamChoiceSheet } from './TeamChoiceSheet';

/** The way into an event, alone or with a team, or the reason that there is none. */
export function SignUp({ event }: { event: EventSummary }) {
  const { t, explain } = useText();
  const club = useClub();
  const now = useNow();
  const online = useOnline();
  const register = useRegister(({ status }) => {
    haptics.success();
    toast(t(status === 'registered' ? 'events.registered' : 'events.waitlisted'));
  });
  const [choosing, setChoosing] = useState(false);

  const problem = registrationProblem(event, now);
  if (problem) return <FactRow icon="lock-closed-outline" text={explain(problem)} />;

  const full = placesLeft(event) === 0;
  const label = event.teamSize === null ? t('events.register') : t('events.registerTeam');

  function enter(teamId?: string) {
    setChoosing(false);
    register.mutate({ eventId: event.id, teamId }, { onError: (error) => toastProblem(error.problem) });
  }

  return (
    <>
      {!full && isPastCutoff(club, event.start, now) && (
        <FactRow
          icon="warning-outline"
          tone="accent"
          text={t('events.binding', { hours: club.cancelCutoffHours })}
        />
      )}
      <Button
        label={full ? t('events.joinWaitlist') : label}
        variant={full ? 'partner' : 'accent'}
        loading={register.isPending}
        disabled={!online}
        onPress={() => (event.teamSize === null ? enter() : setChoosing(true))}
      />
      {choosing && <TeamChoiceSheet event={event} onChoose={enter} onClose={() => setChoosing(false)} />}
    </>
  );
}
