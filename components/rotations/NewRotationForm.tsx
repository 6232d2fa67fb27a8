import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { leaveSaved } from '@/components/ui/navigation';
import { PersonRow } from '@/components/ui/PersonRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHead } from '@/components/ui/SectionHead';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useOnline } from '@/lib/hooks/useOnline';
import { useRotationWrite } from '@/lib/hooks/useRotations';
import { useText } from '@/lib/i18n';
import { mostCourtsFor, passSize, sizeProblem } from '@/lib/rules/rotation/lineUp';
import { occasionKeyOf } from '@/types/occasions';
import type { Person } from '@/types/people';
import type { Occasion } from '@/types/rotations';

import { AddPlayers } from './AddPlayers';

/** Starts with the players and guests of a booking or an event, or else with the member alone. */
export function NewRotationForm({ occasion }: { occasion?: Occasion }) {
  const { t, nameOf, explain } = useText();
  const { user } = useMe();
  const isAdmin = useClub().role === 'admin';
  const isOnline = useOnline();
  const start = useRotationWrite('start');
  const [initial] = useState({
    members: occasion?.mayRecord ? occasion.players : [user],
    guests: occasion?.guests ?? [],
  });
  const [lineUp, setLineUp] = useState<{ members: Person[]; guests: string[] }>(initial);
  const [chosenCourts, setCourts] = useState(occasion?.bookingId ? 1 : Infinity);
  const [rated, setRated] = useState(true);

  const { members, guests } = lineUp;
  const size = members.length + guests.length;
  const courts = Math.min(chosenCourts, mostCourtsFor(size));
  const problem = sizeProblem(size);

  function submit() {
    const players = members.map(({ id }) => id);
    start.mutate(
      { players, guests, courts, rated, ...occasionKeyOf(occasion ?? {}) },
      { onSuccess: ({ id }) => leaveSaved(() => router.replace(`/rotation/${id}`)) },
    );
  }

  const removeButton = (name: string, change: Partial<typeof lineUp>) => (
    <IconButton
      icon="close"
      tone="muted"
      label={t('matches.rotation.remove', { name })}
      onPress={() => setLineUp({ ...lineUp, ...change })}
    />
  );

  const footer = (
    <>
      <FormError problem={start.error?.problem} />
      <Text variant="small" tone="secondary" center accessibilityLiveRegion="polite">
        {problem ? explain(problem) : t('matches.rotation.outlook', passSize(size, courts))}
      </Text>
      <Button
        label={t('matches.rotation.begin')}
        disabled={problem !== null || !isOnline}
        loading={start.isPending}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen title={t('matches.rotation.new')} backTo="/ranking" unsaved={lineUp !== initial} footer={footer}>
      <Text tone="secondary">{t('matches.rotation.intro')}</Text>
      <Column gap="sm">
        <SectionHead title={t('matches.rotation.playerCount', { count: size })} />
        {members.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            trailing={
              (isAdmin || person.id !== user.id) &&
              removeButton(nameOf(person), { members: members.filter((other) => other !== person) })
            }
          />
        ))}
        {guests.map((name, place) => (
          <PersonRow
            key={place}
            person={{ id: name, displayName: name, photoUrl: null }}
            detail={t('matches.rotation.guest')}
            trailing={removeButton(name, { guests: guests.filter((_, other) => other !== place) })}
          />
        ))}
        <AddPlayers
          memberIds={members.map(({ id }) => id)}
          guests={guests}
          onMembers={(people) => setLineUp({ guests, members: [...members, ...people] })}
          onGuest={(name) => setLineUp({ members, guests: [...guests, name] })}
        />
      </Column>
      {mostCourtsFor(size) > 1 && (
        <Stepper
          label={t('matches.rotation.courts')}
          value={courts}
          onChange={setCourts}
          min={1}
          max={mostCourtsFor(size)}
        />
      )}
      <ToggleRow
        label={t('matches.rotation.rated')}
        hint={t('matches.rotation.ratedHint')}
        value={rated}
        onChange={setRated}
      />
    </Screen>
  );
}
