import { useState } from 'react';

import { MemberPicker } from '@/components/people/MemberPicker';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/lib/hooks/useForm';
import { useText } from '@/lib/i18n';
import { guestsProblem } from '@/lib/rules/rotation/lineUp';
import type { Person } from '@/types/people';
import { guestInput, ROTATION_PLAYERS } from '@/types/rotations';

interface Props {
  memberIds: string[];
  guests: string[];
  disabled?: boolean;
  onMembers: (people: Person[]) => void;
  /** The guest's form stays open until this resolves, and shows why if it rejects. */
  onGuest: (name: string) => unknown;
}

export function AddPlayers({ memberIds, guests, disabled, onMembers, onGuest }: Props) {
  const { t } = useText();
  const [adding, setAdding] = useState<'members' | 'guest'>();
  const room = ROTATION_PLAYERS.max - memberIds.length - guests.length;
  const close = () => setAdding(undefined);
  return (
    <>
      <Row equal>
        {(['members', 'guest'] as const).map((kind) => (
          <Button
            key={kind}
            label={t(`matches.rotation.add.${kind}`)}
            icon="add"
            variant="outline"
            compact
            disabled={disabled || room <= 0}
            onPress={() => setAdding(kind)}
          />
        ))}
      </Row>
      <MemberPicker
        visible={adding === 'members'}
        title={t('matches.rotation.add.members')}
        max={room}
        excludeIds={memberIds}
        onPick={(members) => onMembers(members.map(({ user }) => user))}
        onClose={close}
      />
      {adding === 'guest' && <GuestSheet guests={guests} onGuest={onGuest} onClose={close} />}
    </>
  );
}

function GuestSheet({
  guests,
  onGuest,
  onClose,
}: Pick<Props, 'guests' | 'onGuest'> & { onClose: () => void }) {
  const { t } = useText();
  const form = useForm(guestInput, { name: '' });
  const twice = guestsProblem([...guests, form.values.name.trim()]);
  const add = () =>
    form.submit(async ({ name }) => {
      if (twice) return;
      await onGuest(name);
      onClose();
    });
  return (
    <Sheet
      visible
      title={t('matches.rotation.add.guest')}
      onClose={onClose}
      footer={<SaveFooter label={t('matches.rotation.add.guest')} form={form} onPress={add} />}
    >
      <TextField
        label={t('matches.rotation.guestName')}
        hint={t('matches.rotation.guestHint')}
        {...form.field('name')}
        problem={form.problems.name ?? (form.isSubmitting ? null : twice)}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={add}
      />
    </Sheet>
  );
}
