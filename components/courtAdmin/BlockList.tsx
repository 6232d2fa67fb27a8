import { useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHead } from '@/components/ui/SectionHead';
import { Skeleton } from '@/components/ui/Skeleton';
import { useBlockSeries } from '@/lib/hooks/useBlocks';
import { useText } from '@/lib/i18n';
import type { BlockSeries } from '@/types/blocks';
import type { Court } from '@/types/courts';

import { BlockSeriesCard } from './BlockSeriesCard';
import { BlockSeriesSheet } from './BlockSeriesSheet';
import { RainCard } from './RainCard';
import { RemoveBlockDialog } from './RemoveBlockDialog';

export function BlockList({ courts }: { courts: Court[] }) {
  const { t } = useText();
  const allSeries = useBlockSeries();
  const [shown, setShown] = useState<BlockSeries | null>(null);
  const [removing, setRemoving] = useState<BlockSeries | null>(null);

  return (
    <>
      <PagedList
        query={allSeries}
        keyOf={({ id }) => id}
        skeleton={<Skeleton />}
        header={
          <Column>
            {courts.some(({ indoor }) => !indoor) && (
              <RainCard sparesIndoor={courts.some(({ indoor }) => indoor)} />
            )}
            <SectionHead title={t('courtAdmin.blocks.upcoming')} />
          </Column>
        }
        empty={
          <EmptyState
            icon="lock-open-outline"
            title={t('courtAdmin.blocks.emptyTitle')}
            message={t('courtAdmin.blocks.emptyMessage')}
          />
        }
        renderItem={(series) => (
          <BlockSeriesCard
            series={series}
            activeCourtNames={courts.map(({ name }) => name)}
            onShowEach={() => setShown(series)}
            onRemove={() => setRemoving(series)}
          />
        )}
      />
      {shown && <BlockSeriesSheet series={shown} onClose={() => setShown(null)} />}
      {removing && (
        <RemoveBlockDialog
          blockId={removing.nextBlockId}
          count={removing.count}
          onClose={() => setRemoving(null)}
        />
      )}
    </>
  );
}
