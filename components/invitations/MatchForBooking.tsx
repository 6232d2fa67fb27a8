import { useEffect, useEffectEvent } from 'react';

import { Notice } from '@/components/ui/Notice';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useAgreedMatch, useAgreedMatches } from '@/lib/hooks/useAgreedMatches';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { timesOf } from '@/lib/rules/invitations';

interface Props {
  /** When the booking in the making starts. */
  start: string;
  /** The agreed match that it is for. */
  value: string | undefined;
  onChange: (agreedMatchId: string | undefined) => void;
}

/** Offers a booking to the member's match at that time, and warns when the booking would move its match. */
export function MatchForBooking({ start, value, onChange }: Props) {
  const { t, nameOf } = useText();
  const { dayTime } = useClubTime();
  const myId = useMe().user.id;
  const chosen = useAgreedMatch(value).data;
  const fitting = useAgreedMatches().items.find((match) => !match.booking && timesOf(match).includes(start));
  // Booking one of several offered times would fix it, which nobody should do unawares.
  const likelyId = fitting?.offeredTimes.length === 0 ? fitting.id : undefined;
  const propose = useEffectEvent(() => likelyId && !value && onChange(likelyId));
  useEffect(() => void propose(), [likelyId]);

  const match = (value && value !== fitting?.id && chosen) || fitting;
  if (!match) return null;
  const others = match.players.filter(({ id }) => id !== myId).map(nameOf);
  const isOn = value === match.id;
  const times = { before: timesOf(match).map(dayTime).join(' / '), after: dayTime(start) };
  return (
    <>
      <ToggleRow
        label={t('social.match.forBooking')}
        hint={others.length > 0 ? t('social.match.forBookingWith', { names: others.join(', ') }) : undefined}
        value={isOn}
        onChange={(on) => onChange(on ? match.id : undefined)}
      />
      {isOn && !timesOf(match).includes(start) && (
        <Notice icon="warning" message={t('social.match.movesMatch', times)} />
      )}
    </>
  );
}
