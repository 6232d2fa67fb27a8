import { useState } from 'react';

import { MemberPicker } from '@/components/people/MemberPicker';
import { PersonStrip } from '@/components/people/PersonStrip';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { PersonRow } from '@/components/ui/PersonRow';
import { useDirectory, useMemberProfile } from '@/lib/hooks/useDirectory';
import { useText } from '@/lib/i18n';
import type { Problem } from '@/types/errors';
import { INVITEES_MAX } from '@/types/invitations';
import type { Person } from '@/types/people';

import { UsualPeople } from './UsualPeople';

const FACES_SHOWN = 8;

interface Props {
  value: string[];
  onChange: (userIds: string[]) => void;
  problem?: Problem;
  /** Those who already play or are already invited. */
  takenIds: string[];
}

export function InviteesField({ value, onChange, problem, takenIds }: Props) {
  const { t, nameOf } = useText();
  const [picking, setPicking] = useState(false);
  const [picked, setPicked] = useState<Person[]>([]);
  const room = INVITEES_MAX - value.length;
  const excludeIds = [...value, ...takenIds];
  const familiar = useDirectory({ q: '', order: 'familiar', invitable: true })
    .items.map(({ user }) => user)
    .filter(({ id }) => !excludeIds.includes(id))
    .slice(0, FACES_SHOWN);

  function add(people: Person[]) {
    setPicked([...picked, ...people]);
    onChange([...value, ...people.map(({ id }) => id)]);
  }

  return (
    <Field label={t('social.invite.who')} problem={problem}>
      {value.map((userId) => (
        <Invitee
          key={userId}
          userId={userId}
          known={picked.find(({ id }) => id === userId)}
          onRemove={() => onChange(value.filter((id) => id !== userId))}
        />
      ))}
      {room > 0 && <UsualPeople excludeIds={excludeIds} onPick={(people) => add(people.slice(0, room))} />}
      {room > 0 && familiar.length > 0 && (
        <PersonStrip
          people={familiar}
          labelOf={(person) => t('social.invite.addInvitee', { name: nameOf(person) })}
          onPress={(person) => add([person])}
        />
      )}
      <Button
        compact
        variant="outline"
        icon="person-add-outline"
        label={t('social.invite.chooseMembers')}
        disabled={room <= 0}
        onPress={() => setPicking(true)}
      />
      <MemberPicker
        inviting
        visible={picking}
        title={t('social.invite.chooseMembers')}
        max={room}
        excludeIds={excludeIds}
        onPick={(members) => add(members.map(({ user }) => user))}
        onClose={() => setPicking(false)}
      />
    </Field>
  );
}

/** Someone named by the screen's address is known only by id, and has to be looked up. */
function Invitee({ userId, known, onRemove }: { userId: string; known?: Person; onRemove: () => void }) {
  const { t, nameOf } = useText();
  const profile = useMemberProfile(userId, !known);
  const standIn = t(profile.error ? 'common.gone' : 'common.loading');
  const person = known ?? profile.data?.user ?? { id: userId, displayName: standIn, photoUrl: null };
  return (
    <PersonRow
      person={person}
      trailing={
        <IconButton
          icon="close"
          tone="muted"
          label={t('social.invite.removeInvitee', { name: nameOf(person) })}
          onPress={onRemove}
        />
      }
    />
  );
}
