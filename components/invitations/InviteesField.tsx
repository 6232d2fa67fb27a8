import { useState } from 'react';

import { MemberPicker } from '@/components/members/MemberPicker';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { PersonRow } from '@/components/ui/PersonRow';
import { useMemberProfile } from '@/lib/hooks/useDirectory';
import { useText } from '@/lib/i18n';
import type { Problem } from '@/types/errors';
import { INVITEES_MAX } from '@/types/invitations';
import type { Person } from '@/types/people';

interface Props {
  value: string[];
  onChange: (userIds: string[]) => void;
  problem?: Problem;
  /** Those who already play or are already invited. */
  takenIds: string[];
}

export function InviteesField({ value, onChange, problem, takenIds }: Props) {
  const { t } = useText();
  const [picking, setPicking] = useState(false);
  const [picked, setPicked] = useState<Person[]>([]);
  const room = INVITEES_MAX - value.length;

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
        excludeIds={[...value, ...takenIds]}
        onPick={(members) => {
          setPicked([...picked, ...members.map(({ user }) => user)]);
          onChange([...value, ...members.map(({ user }) => user.id)]);
        }}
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
