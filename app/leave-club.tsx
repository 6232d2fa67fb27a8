import { ClubLeaving } from '@/components/departure/ClubLeaving';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDeparturePreview } from '@/lib/hooks/useDeparture';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

export default function LeaveClubScreen() {
  const { t } = useText();
  const club = useClub();
  const preview = useDeparturePreview();
  return (
    <Screen title={t('account.leaveClub')} backTo="/settings" onRefresh={preview.refetch}>
      <QueryView query={preview} skeleton={<Skeleton shape="card" count={1} />}>
        {({ clubs }) => {
          const departure = clubs.find(({ clubId }) => clubId === club.id);
          return departure && <ClubLeaving key={club.id} departure={departure} />;
        }}
      </QueryView>
    </Screen>
  );
}
