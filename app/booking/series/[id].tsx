import { useLocalSearchParams } from 'expo-router';

import { SeriesOverview } from '@/components/booking/SeriesOverview';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSeries } from '@/lib/hooks/useBookingSeries';
import { useText } from '@/lib/i18n';

/** `id` is that of any booking in the series. */
export default function SeriesScreen() {
  const { t } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSeries(id);
  return (
    <Screen title={t('booking.series.title')} backTo={`/booking/${id}`} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<Skeleton shape="row" count={5} />}>
        {(series) => <SeriesOverview series={series} />}
      </QueryView>
    </Screen>
  );
}
