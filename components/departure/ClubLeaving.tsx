import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { startOver } from '@/components/ui/navigation';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { successorIn, useLeaveClub } from '@/lib/hooks/useDeparture';
import { useText } from '@/lib/i18n';
import type { ClubDeparture } from '@/types/departure';

import { DepartureCard } from './DepartureCard';

const wordingFor = ({ outcome }: ClubDeparture) => (outcome === 'closes' ? 'close' : 'leave');

export function ClubLeaving({ departure }: { departure: ClubDeparture }) {
  const { t, nameOf } = useText();
  const [pickedId, setPickedId] = useState<string>();
  const [isAsking, setIsAsking] = useState(false);
  const leaving = useLeaveClub((left) => {
    startOver('/');
    toast(t(`deletion.${wordingFor(left)}.done`, { club: left.clubName }));
  });
  const wording = wordingFor(departure);
  const successor = successorIn(departure, pickedId);

  return (
    <>
      <Text tone="secondary">{t(`deletion.${wording}.intro`)}</Text>
      <DepartureCard departure={departure} pickedId={pickedId} onPick={setPickedId} />
      <Button
        variant="danger"
        icon="exit-outline"
        label={t(`deletion.${wording}.start`)}
        onPress={() => {
          leaving.reset();
          setIsAsking(true);
        }}
      />
      <ConfirmDialog
        danger
        visible={isAsking}
        title={t(`deletion.${wording}.question`, { club: departure.clubName })}
        message={t(`deletion.${wording}.warning`)}
        confirmLabel={t(`deletion.${wording}.confirm`)}
        loading={leaving.isPending}
        problem={leaving.error?.problem}
        onConfirm={() => leaving.mutate({ departure, successorId: successor?.id })}
        onClose={() => setIsAsking(false)}
      >
        {successor && <Text>{t('deletion.takesOver', { name: nameOf(successor) })}</Text>}
      </ConfirmDialog>
    </>
  );
}
