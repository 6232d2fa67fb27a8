import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Row } from '@/components/ui/Layout';
import { useText } from '@/lib/i18n';
import type { Court } from '@/types/courts';

export function CourtCard({ court, onPress }: { court: Court; onPress: () => void }) {
  const { t } = useText();
  return (
    <Card title={court.name} onPress={onPress}>
      <Row wrap gap="md">
        <FactRow
          icon={court.active ? 'checkmark-circle-outline' : 'pause-circle-outline'}
          tone={court.active ? 'success' : 'muted'}
          text={t(court.active ? 'courtAdmin.courts.bookable' : 'courtAdmin.courts.closed')}
        />
        {court.surface ? <FactRow icon="layers-outline" text={court.surface} /> : null}
      </Row>
    </Card>
  );
}
