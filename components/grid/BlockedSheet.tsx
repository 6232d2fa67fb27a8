import { router } from 'expo-router';

import { WatchButton } from '@/components/booking/WatchButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FactRow } from '@/components/ui/FactRow';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/Toast';
import { useRemoveBlock } from '@/lib/hooks/useBlocks';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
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
  const { t, reasonOf } = useText();
  const time = useClubTime();
  const now = useNow();
  const removal = useRemoveBlock();
  const mayManage = useClub().role === 'admin' && !hasPassed(block.end, now);
  const firstAhead = slots.find((slot) => overlaps(slot, block) && !hasPassed(slot.start, now));

  async function remove() {
    toast(t('courtAdmin.blocks.removed', await removal.mutateAsync({ blockId: block.id })));
    onClose();
  }

  function manage() {
    onClose();
    router.push('/admin/blocks');
  }

  return (
    <Sheet
      visible
      title={t(block.weather ? 'courtAdmin.rain.closedTitle' : 'grid.block.title')}
      onClose={onClose}
    >
      <Card typedTitle title={block.courtName}>
        <FactRow icon="time-outline" text={time.span(block.start, block.end)} />
        {block.reason !== '' && <FactRow icon="information-circle-outline" text={reasonOf(block.reason)} />}
      </Card>
      {firstAhead && (
        <WatchButton time={{ courtId: block.courtId, start: firstAhead.start, end: block.end }} />
      )}
      {mayManage && (
        <>
          <ConfirmButton
            label={t('grid.block.remove')}
            title={t('courtAdmin.blocks.removeTitle', { count: 1 })}
            message={t('courtAdmin.blocks.removeMessage')}
            confirmLabel={t('common.remove')}
            onConfirm={remove}
          />
          <Button variant="plain" label={t('grid.block.manage')} onPress={manage} />
        </>
      )}
    </Sheet>
  );
}
