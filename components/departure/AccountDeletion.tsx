import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FactRow } from '@/components/ui/FactRow';
import { startOver } from '@/components/ui/navigation';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { deleteAccount, successorIn } from '@/lib/hooks/useDeparture';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import type { Farewell } from '@/store/useFarewell';
import type { ClubDeparture } from '@/types/departure';

import { DepartureCard } from './DepartureCard';

function farewellFrom(clubs: ClubDeparture[], handovers: Farewell['handovers']): Farewell {
  const remaining = clubs.filter(({ outcome }) => outcome !== 'closes');
  return {
    handovers,
    closedClubs: clubs.filter(({ outcome }) => outcome === 'closes').map(({ clubName }) => clubName),
    cancelledBookings: remaining.flatMap(({ bookings }) => bookings).length,
    keptMatches: remaining.reduce((sum, { matches }) => sum + matches, 0),
  };
}

export function AccountDeletion({ clubs }: { clubs: ClubDeparture[] }) {
  const { t, nameOf } = useText();
  const { user, memberships } = useMe();
  const [picked, setPicked] = useState<Record<string, string>>({});
  const [removePosts, setRemovePosts] = useState(false);
  const [understood, setUnderstood] = useState(false);
  // The preview does not count posts in a club that the member has left.
  const mayHavePosts =
    clubs.some(({ posts }) => posts > 0) || memberships.some(({ status }) => status === 'left');
  const handovers = clubs.flatMap((club) => {
    const successor = successorIn(club, picked[club.clubId]);
    return successor
      ? [{ clubId: club.clubId, club: club.clubName, userId: successor.id, name: nameOf(successor) }]
      : [];
  });

  // This outlasts the screen, since the server may end the sign-in before it replies.
  async function confirm() {
    const successors = Object.fromEntries(handovers.map(({ clubId, userId }) => [clubId, userId]));
    await deleteAccount({ successors, removePosts }, farewellFrom(clubs, handovers));
    // When the live channel closed first, sign-in is already open and set to come back here.
    startOver('/sign-in');
  }

  return (
    <>
      <Card title={t('deletion.account')}>
        <FactRow icon="trash-outline" text={t('deletion.accountErased')} />
        <FactRow icon="archive-outline" text={t('deletion.accountKept')} />
      </Card>
      {clubs.map((club) => (
        <DepartureCard
          key={club.clubId}
          departure={club}
          removesPosts={removePosts}
          pickedId={picked[club.clubId]}
          onPick={(successorId) => setPicked({ ...picked, [club.clubId]: successorId })}
        />
      ))}
      <Card>
        {mayHavePosts && (
          <ToggleRow
            label={t('deletion.removePosts')}
            hint={t('deletion.removePostsHint')}
            value={removePosts}
            onChange={setRemovePosts}
          />
        )}
        <ToggleRow label={t('deletion.understood')} value={understood} onChange={setUnderstood} />
      </Card>
      <ConfirmButton
        variant="danger"
        icon="trash-outline"
        label={t('account.deleteAccount')}
        disabled={!understood}
        title={t('deletion.question')}
        message={t('deletion.lastWarning', { email: user.email })}
        confirmLabel={t('deletion.confirm')}
        onConfirm={confirm}
      >
        {handovers.map((handover) => (
          <Text key={handover.clubId}>{t('deletion.takesOver', handover)}</Text>
        ))}
      </ConfirmButton>
    </>
  );
}
