import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FactRow } from '@/components/ui/FactRow';
import { startOver } from '@/components/ui/navigation';
import { toast } from '@/components/ui/Toast';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { successorIn, useDeleteAccount } from '@/lib/hooks/useDeparture';
import { forgetEverything, useMe } from '@/lib/hooks/useMe';
import { currentText, useText } from '@/lib/i18n';
import { useSession } from '@/store/useSession';
import type { ClubDeparture } from '@/types/departure';

import { DepartureCard } from './DepartureCard';

async function sayGoodbye() {
  const { wasRevoked } = useSession.getState();
  await forgetEverything();
  // When the live channel closed first, sign-in is already open and set to come back here.
  if (wasRevoked) startOver('/sign-in');
  toast(currentText().t('deletion.deleted'));
}

export function AccountDeletion({ clubs }: { clubs: ClubDeparture[] }) {
  const { t } = useText();
  const { email } = useMe().user;
  const deletion = useDeleteAccount(sayGoodbye);
  const [picked, setPicked] = useState<Record<string, string>>({});
  const [removePosts, setRemovePosts] = useState(false);
  const [understood, setUnderstood] = useState(false);
  const [isAsking, setIsAsking] = useState(false);

  function confirm() {
    const successors: Record<string, string> = {};
    for (const club of clubs) {
      const successor = successorIn(club, picked[club.clubId]);
      if (successor) successors[club.clubId] = successor.id;
    }
    deletion.mutate({ successors, removePosts });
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
        <ToggleRow
          label={t('deletion.removePosts')}
          hint={t('deletion.removePostsHint')}
          value={removePosts}
          onChange={setRemovePosts}
        />
        <ToggleRow label={t('deletion.understood')} value={understood} onChange={setUnderstood} />
      </Card>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('account.deleteAccount')}
        disabled={!understood}
        onPress={() => {
          deletion.reset();
          setIsAsking(true);
        }}
      />
      <ConfirmDialog
        danger
        visible={isAsking}
        title={t('deletion.question')}
        message={t('deletion.lastWarning', { email })}
        confirmLabel={t('deletion.confirm')}
        loading={deletion.isPending}
        problem={deletion.error?.problem}
        onConfirm={confirm}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
