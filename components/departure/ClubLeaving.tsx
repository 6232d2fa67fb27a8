import { useState } from 'react';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { startOver } from '@/components/ui/navigation';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { leaveClub, successorIn } from '@/lib/hooks/useDeparture';
import { useText } from '@/lib/i18n';
import type { ClubDeparture } from '@/types/departure';

import { DepartureCard } from './DepartureCard';

export function ClubLeaving({ departure }: { departure: ClubDeparture }) {
  const { t, nameOf } = useText();
  const [pickedId, setPickedId] = useState<string>();
  const wording = departure.outcome === 'closes' ? 'close' : 'leave';
  const successor = successorIn(departure, pickedId);
  const club = departure.clubName;

  async function leave() {
    await leaveClub(departure, successor?.id);
    startOver('/');
    toast(t(`deletion.${wording}.done`, { club }));
  }

  return (
    <>
      <Text tone="secondary">{t(`deletion.${wording}.intro`)}</Text>
      <DepartureCard departure={departure} pickedId={pickedId} onPick={setPickedId} />
      <ConfirmButton
        variant="danger"
        icon="exit-outline"
        label={t(`deletion.${wording}.start`)}
        title={t(`deletion.${wording}.question`, { club })}
        message={t(`deletion.${wording}.warning`)}
        confirmLabel={t(`deletion.${wording}.confirm`)}
        onConfirm={leave}
      >
        {successor && <Text>{t('deletion.takesOver', { name: nameOf(successor), club })}</Text>}
      </ConfirmButton>
    </>
  );
}
