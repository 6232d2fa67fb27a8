import { router } from 'expo-router';
import { useState } from 'react';

import { WatchButton } from '@/components/booking/WatchButton';
import { RemoveBlockDialog } from '@/components/courtAdmin/RemoveBlockDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Sheet } from '@/components/ui/Sheet';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { hasPassed, overlaps } from '@/lib/rules/ranges';
import type { Block } from '@/types/blocks';
import type { Slot } from '@/types/courts';

interface Props {
  block: Block;
  /** Those of the day on show. A block can run for days, and only this day's part is watched. */
  slots: Slot[];
  onClose: () => void;
}

export function BlockedSheet({ block, slots, onClose }: Props) {
  const { t } = useText();
  const time = useClubTime();
  const now = useNow();
  const online = useOnline();
  const [isRemoving, setRemoving] = useState(false);
  const mayManage = useClub().role === 'admin' && !hasPassed(block.end, now);
  const firstAhead = slots.find((slot) => overlaps(slot, block) && !hasPassed(slot.start, now));

  function manage() {
    onClose();
    router.push('/admin/blocks');
  }

  return (
    <Sheet visible title={t('booking.block.title')} onClose={onClose}>
      <Card title={block.courtName}>
        <FactRow icon="time-outline" text={time.span(block.start, block.end)} />
        {block.reason !== '' && <FactRow icon="information-circle-outline" text={block.reason} />}
      </Card>
      {firstAhead && (
        <WatchButton time={{ courtId: block.courtId, start: firstAhead.start, end: block.end }} />
      )}
      {mayManage && (
        <>
          <Button
            variant="dangerLine"
            label={t('booking.block.remove')}
            disabled={!online}
            onPress={() => setRemoving(true)}
          />
          <Button variant="plain" label={t('booking.block.manage')} onPress={manage} />
        </>
      )}
      {isRemoving && <RemoveBlockDialog blockId={block.id} onClose={onClose} />}
    </Sheet>
  );
}
