import { useState } from 'react';

import { MemberPicker } from '@/components/people/MemberPicker';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { toast, toastProblem } from '@/components/ui/Toast';
import { useRegister, useWithdrawRegistration } from '@/lib/hooks/useEvents';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { ClubEvent, EventEntry } from '@/types/events';
import type { Person } from '@/types/people';

/** For an admin: puts a member on the list, also after registration has closed. */
export function AddToList({ event }: { event: ClubEvent }) {
  const { t, nameOf } = useText();
  const online = useOnline();
  const register = useRegister();
  const [picking, setPicking] = useState(false);

  const add = (person: Person) =>
    register.mutate(
      { eventId: event.id, userId: person.id },
      {
        onSuccess: ({ status }) =>
          toast(
            t(status === 'waitlisted' ? 'events.admin.addedToWaitlist' : 'events.admin.added', {
              name: nameOf(person),
            }),
          ),
        onError: (error) => toastProblem(error.problem),
      },
    );

  return (
    <>
      <Button
        compact
        variant="outline"
        icon="person-add-outline"
        label={t('events.admin.add')}
        loading={register.isPending}
        disabled={!online}
        onPress={() => setPicking(true)}
      />
      <MemberPicker
        visible={picking}
        title={t('events.admin.add')}
        excludeIds={event.registrations.flatMap(({ players }) => players.map(({ id }) => id))}
        onPick={(members) => members.forEach(({ user }) => add(user))}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

/** For an admin: takes a player or a team off the list, after a question. */
export function TakeOffList({ eventId, entry }: { eventId: string; entry: EventEntry }) {
  const { t, nameOf } = useText();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const name = entry.team?.name ?? entry.players.map(nameOf).join(', ');
  const withdraw = useWithdrawRegistration(() => {
    setAsking(false);
    toast(t('events.admin.takenOff', { name }));
  });
  return (
    <>
      <IconButton
        icon="close"
        tone="muted"
        label={t('events.admin.takeOff', { name })}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('events.admin.takeOff', { name })}
        message={t('events.admin.takeOffMessage')}
        confirmLabel={t('common.remove')}
        loading={withdraw.isPending}
        problem={withdraw.error?.problem}
        onConfirm={() => withdraw.mutate({ eventId, userId: entry.players[0]?.id })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
