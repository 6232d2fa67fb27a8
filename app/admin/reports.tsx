import { useState } from 'react';

import { ReportCard } from '@/components/safety/ReportCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Skeleton } from '@/components/ui/Skeleton';
import { useReports } from '@/lib/hooks/useSafety';
import { useText } from '@/lib/i18n';

export default function ReportsScreen() {
  const { t } = useText();
  const [closed, setClosed] = useState(false);
  return (
    <Screen title={t('social.reports.title')} scroll={false} backTo="/admin">
      <PagedList
        query={useReports(closed)}
        keyOf={({ id }) => id}
        skeleton={<Skeleton shape="card" />}
        header={
          <Segments
            label={t('social.reports.title')}
            value={closed}
            onChange={setClosed}
            options={[
              { value: false, label: t('social.reports.open') },
              { value: true, label: t('social.reports.closed') },
            ]}
          />
        }
        empty={
          <EmptyState
            icon="flag-outline"
            title={t('social.reports.emptyTitle')}
            message={t('social.reports.emptyMessage')}
          />
        }
        renderItem={(report) => <ReportCard key={report.id} report={report} />}
      />
    </Screen>
  );
}
