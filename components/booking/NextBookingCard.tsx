import { router } from 'expo-router';

import { Column } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHead } from '@/components/ui/SectionHead';
import { useGridPrefetch } from '@/lib/hooks/useAvailability';
import { useNextBooking } from '@/lib/hooks/useSchedule';
import { useText } from '@/lib/i18n';

import { BookingCard } from './BookingCard';

export function NextBookingCard() {
  const { t } = useText();
  const query = useNextBooking();
  useGridPrefetch(query.data !== undefined);
  return (
    <Column gap="sm">
      <SectionHead
        title={t('schedule.nextBooking')}
        action={{ label: t('schedule.title'), onPress: () => router.push('/schedule') }}
      />
      <QueryView query={query}>
        {({ next }) =>
          next ? (
            <BookingCard booking={next} highlight="accent" />
          ) : (
            <MenuRow
              icon="add-circle"
              label={t('schedule.bookCourt')}
              detail={t('schedule.noBooking')}
              onPress={() => router.navigate('/courts')}
            />
          )
        }
      </QueryView>
    </Column>
  );
}
