import { router } from 'expo-router';

import { WatchButton } from '@/components/booking/WatchButton';
import { quickAction } from '@/components/members/quickAction';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/Toast';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useRemoveBlock } from '@/lib/hooks/useCourtAdmin';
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
  const remove = useRemoveBlock();
  const mayManage = useClub().role === 'admin' && !hasPassed(block.end, now);
  const firstAhead = slots.find((slot) => overlaps(slot, block) && !hasPassed(slot.start, now));

  const removeBlock = () =>
    quickAction(remove.mutateAsync({ blockId: block.id }), () => {
      onClose();
      toast(t('booking.block.removed'));
    });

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
      {firstAhead && <WatchButton time={{ courtId: block.courtId, start: firstAhead.start, end: block.end }} />}
      {mayManage && (
        <>
          <Button
            variant="dangerLine"
            label={t('booking.block.remove')}
            loading={remove.isPending}
            disabled={!online}
            onPress={removeBlock}
          />
          <Button variant="plain" label={t('booking.block.manage')} onPress={manage} />
        </>
      )}
    </Sheet>
  );
}
