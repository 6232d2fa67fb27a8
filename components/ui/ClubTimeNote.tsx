import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import { minutesIntoDay } from '@/lib/rules/clubTime';

import { FactRow } from './FactRow';

/** Says that times are the club's, on a phone whose own clock shows another time at that instant. */
export function ClubTimeNote({ at }: { at: string }) {
  const { t } = useText();
  const { time, timeZone } = useClubTime();
  const onPhone = new Date(at);
  if (minutesIntoDay(time(at)) === onPhone.getHours() * 60 + onPhone.getMinutes()) return null;
  const place = timeZone.split('/').at(-1)?.replaceAll('_', ' ');
  return <FactRow icon="globe-outline" tone="muted" text={t('grid.clubTime', { place })} />;
}
