import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Row } from '@/components/ui/Layout';
import { useText } from '@/lib/i18n';
import type { Court } from '@/types/courts';

import { useSeasonName } from './seasons';

export function CourtCard({ court, onPress }: { court: Court; onPress: () => void }) {
  const { t } = useText();
  const seasonName = useSeasonName();
  return (
    <Card typedTitle title={court.name} onPress={onPress}>
      <Row wrap gap="md">
        <FactRow
          icon={court.active ? 'checkmark-circle-outline' : 'pause-circle-outline'}
          tone={court.active ? 'success' : 'muted'}
          text={t(court.active ? 'courtAdmin.courts.bookable' : 'courtAdmin.courts.closed')}
        />
        <FactRow
          icon={court.indoor ? 'home-outline' : 'sunny-outline'}
          text={t(court.indoor ? 'courtAdmin.courts.indoor' : 'courtAdmin.courts.outdoor')}
        />
        {court.surface ? <FactRow icon="layers-outline" text={court.surface} /> : null}
      </Row>
      {court.hours.length > 0 && (
        <FactRow icon="calendar-outline" text={court.hours.map(seasonName).join(', ')} />
      )}
    </Card>
  );
}
