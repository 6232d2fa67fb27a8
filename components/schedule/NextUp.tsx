import { router } from 'expo-router';

import { Column } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHead } from '@/components/ui/SectionHead';
import { useGridPrefetch } from '@/lib/hooks/useAvailability';
import { useNextGame } from '@/lib/hooks/useSchedule';
import { useText } from '@/lib/i18n';

import { GameCard } from './GameCard';

/** The member's next booking or agreed match, and with whom. */
export function NextUp() {
  const { t } = useText();
  const query = useNextGame();
  useGridPrefetch(query.data !== undefined);
  return (
    <Column gap="sm">
      <SectionHead title={t('schedule.nextUp')} />
      <QueryView query={query}>
        {({ next }) =>
          next ? (
            <GameCard entry={next} highlight="accent" />
          ) : (
            <MenuRow
              icon="add-circle"
              label={t('schedule.noBooking')}
              detail={t('schedule.seeWhatIsFree')}
              onPress={() => router.navigate('/courts')}
            />
          )
        }
      </QueryView>
    </Column>
  );
}
