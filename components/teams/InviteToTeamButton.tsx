import { useState } from 'react';

import { MemberPicker } from '@/components/people/MemberPicker';
import { Button } from '@/components/ui/Button';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { Person } from '@/types/people';
import { TEAM_SIZE_MAX } from '@/types/teams';

interface Props {
  /** Everyone who takes up a place in the team, the captain too. */
  onBoard: Person[];
  loading?: boolean;
  onPick: (people: Person[]) => void;
}

export function InviteToTeamButton({ onBoard, loading, onPick }: Props) {
  const { t } = useText();
  const online = useOnline();
  const [picking, setPicking] = useState(false);
  const room = TEAM_SIZE_MAX - onBoard.length;
  return (
    <>
      <Button
        variant="outline"
        icon="person-add-outline"
        label={t('teams.invite')}
        loading={loading}
        disabled={!online || room === 0}
        onPress={() => setPicking(true)}
      />
      <MemberPicker
        inviting
        visible={picking}
        title={t('teams.invite')}
        max={room}
        excludeIds={onBoard.map(({ id }) => id)}
        onPick={(members) => onPick(members.map(({ user }) => user))}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
