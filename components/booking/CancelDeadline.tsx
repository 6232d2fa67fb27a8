import { FactRow } from '@/components/ui/FactRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { cancelDeadline } from '@/lib/rules/booking';

export function CancelDeadline({ start }: { start: string }) {
  const { t } = useText();
  const when = useClubTime().dateTime(cancelDeadline(useClub(), start));
  return <FactRow icon="arrow-undo-outline" text={t('booking.book.cancelUntil', { when })} />;
}
