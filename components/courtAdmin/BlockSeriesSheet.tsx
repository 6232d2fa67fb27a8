import { useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useBlocksOfSeries } from '@/lib/hooks/useBlocks';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { BlockSeries } from '@/types/blocks';

import { RemoveBlockDialog } from './RemoveBlockDialog';

export function BlockSeriesSheet({ series, onClose }: { series: BlockSeries; onClose: () => void }) {
  const { t, reasonOf } = useText();
  const { span } = useClubTime();
  const online = useOnline();
  const blocks = useBlocksOfSeries(series.id);
  const [removingId, setRemovingId] = useState<string | null>(null);

  return (
    <Sheet
      visible
      scroll={false}
      typedTitle
      title={reasonOf(series.reason) || t('courtAdmin.blocks.noReason')}
      onClose={onClose}
    >
      <PagedList
        query={blocks}
        keyOf={({ id }) => id}
        empty={<EmptyState icon="lock-open-outline" title={t('courtAdmin.blocks.emptyTitle')} />}
        renderItem={({ id, courtName, start, end }) => (
          <Row>
            <Fill>
              <Text variant="strong">{span(start, end)}</Text>
              <Text variant="caption" tone="muted">
                {courtName}
              </Text>
            </Fill>
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={t('courtAdmin.blocks.removeOne', { court: courtName, time: span(start, end) })}
              disabled={!online}
              onPress={() => setRemovingId(id)}
            />
          </Row>
        )}
      />
      {removingId ? <RemoveBlockDialog blockId={removingId} onClose={() => setRemovingId(null)} /> : null}
    </Sheet>
  );
}
