import { AuditCard } from '@/components/admin/AuditCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAuditLog } from '@/lib/hooks/useAdmin';
import { useText } from '@/lib/i18n';

export default function AuditScreen() {
  const { t } = useText();
  const log = useAuditLog();
  return (
    <Screen title={t('admin.pages.audit')} backTo="/admin" scroll={false}>
      <PagedList
        query={log}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => <AuditCard entry={entry} />}
        skeleton={<Skeleton count={4} />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('admin.audit.empty')}
            message={t('admin.audit.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
