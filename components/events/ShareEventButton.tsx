import { shareAddress } from '@/components/inviteLinks/shareAddress';
import { IconButton } from '@/components/ui/IconButton';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { webAddressOf } from '@/lib/hooks/useInviteLinks';
import { useText } from '@/lib/i18n';
import type { EventSummary } from '@/types/events';

export function ShareEventButton({ event: { id, clubId, title, start } }: { event: EventSummary }) {
  const { t } = useText();
  const { dateTime } = useClubTime();
  const share = () =>
    shareAddress(webAddressOf(`/event/${id}?clubId=${clubId}`), `${title} · ${dateTime(start)}`);
  return <IconButton icon="share-outline" tone="accent" label={t('social.links.share')} onPress={share} />;
}
