import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { InviteToTeamButton } from '@/components/teams/InviteToTeamButton';
import { IconButton } from '@/components/ui/IconButton';
import { goBack, leaveSaved } from '@/components/ui/navigation';
import { PersonRow } from '@/components/ui/PersonRow';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { useForm } from '@/lib/hooks/useForm';
import { useMe } from '@/lib/hooks/useMe';
import { useFoundTeam } from '@/lib/hooks/useTeams';
import { useText } from '@/lib/i18n';
import type { Person } from '@/types/people';
import { teamNameInput } from '@/types/teams';

export default function NewTeam() {
  const { t, nameOf } = useText();
  const { user } = useMe();
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  const found = useFoundTeam();
  const form = useForm(teamNameInput, { name: '' });
  const [invitees, setInvitees] = useState<Person[]>([]);

  const save = () =>
    form.submit(async ({ name }) => {
      const team = await found.mutateAsync({ name, memberIds: invitees.map(({ id }) => id) });
      toast(t(invitees.length > 0 ? 'teams.createdWithInvites' : 'teams.created'));
      leaveSaved(() => (eventId ? goBack(`/event/${eventId}`) : router.replace(`/team/${team.id}`)));
    });

  const footer = <SaveFooter label={t('teams.createConfirm')} form={form} onPress={save} />;
  return (
    <Screen
      title={t('teams.create')}
      backTo="/teams"
      unsaved={form.isDirty || invitees.length > 0}
      footer={footer}
    >
      <TextField label={t('teams.name')} autoCapitalize="words" {...form.field('name')} />
      <PersonRow person={user} detail={t('teams.captain')} />
      {invitees.map((person) => (
        <PersonRow
          key={person.id}
          person={person}
          trailing={
            <IconButton
              icon="close"
              tone="muted"
              label={t('teams.removeLabel', { name: nameOf(person) })}
              onPress={() => setInvitees(invitees.filter(({ id }) => id !== person.id))}
            />
          }
        />
      ))}
      <InviteToTeamButton
        onBoard={[user, ...invitees]}
        onPick={(people) => setInvitees([...invitees, ...people])}
      />
    </Screen>
  );
}
