import type { IconName } from '@/components/ui/Icon';
import type { TimeFormats } from '@/lib/i18n/timeFormats';
import type { Translator } from '@/lib/i18n/translator';
import type { GridPiece, GridRow } from '@/lib/rules/gridLayout';
import { everyoneOn, hasJoined, placesLeft } from '@/lib/rules/openSessions';
import type { Block } from '@/types/blocks';
import type { Booking } from '@/types/bookings';
import type { EventSummary } from '@/types/events';

export const CELL_LOOKS = [
  'free',
  'peak',
  'idle',
  'over',
  'booked',
  'mine',
  'session',
  'full',
  'event',
  'blocked',
] as const;
export type CellLook = (typeof CELL_LOOKS)[number];

/** What a cell shows. `spoken` says it in full, for screen readers. */
export interface CellFace {
  look: CellLook;
  icon?: IconName;
  title: string;
  detail?: string;
  spoken: string;
  /** It was booked while the day was on screen. */
  isNew?: boolean;
}

interface Viewer {
  text: Translator;
  userId: string;
  connectedIds: ReadonlySet<string>;
  /** What starts or ends by this instant has started or ended. */
  passed: string;
  /** The bookings that the day had when it came on screen. */
  firstSeenIds: ReadonlySet<string>;
  /** The day's events, once they are loaded. */
  events: readonly EventSummary[] | undefined;
}

function bookingFace(booking: Booking, { text, userId, connectedIds, passed }: Viewer): CellFace {
  const { t, nameOf } = text;
  const name = nameOf(booking.owner);
  const count = placesLeft(booking);
  const isJoinable = booking.isOpenSession && booking.start > passed;
  const placesShown = count > 0 ? t('booking.session.placesShort', { count }) : t('booking.session.full');
  const placesSpoken = count > 0 ? t('booking.session.placesLeft', { count }) : t('errors.session_full');
  const isOver = booking.end <= passed;

  if (booking.owner.id === userId || hasJoined(booking, userId)) {
    const isOwner = booking.owner.id === userId;
    const role = isOwner ? t('grid.yours') : t('grid.playingWith', { name });
    return {
      look: isOver ? 'over' : 'mine',
      icon: 'checkmark-circle',
      title: t('common.you'),
      detail: isJoinable ? placesShown : isOwner ? undefined : name,
      spoken: isJoinable ? `${role}, ${placesSpoken}` : role,
    };
  }
  if (isJoinable) {
    const starred = everyoneOn(booking).some((id) => connectedIds.has(id));
    const spoken = [t('grid.sessionBy', { name }), placesSpoken];
    return {
      look: count > 0 ? 'session' : 'full',
      icon: starred ? 'star' : 'people',
      title: placesShown,
      detail: name,
      spoken: (starred ? [...spoken, t('grid.withConnection')] : spoken).join(', '),
    };
  }
  return { look: isOver ? 'over' : 'booked', title: name, spoken: t('grid.bookedBy', { name }) };
}

function eventFace(
  { eventId, reason: title, end }: Block,
  { text: { t }, events, passed }: Viewer,
): CellFace {
  const event = events?.find(({ id }) => id === eventId);
  const count = event && event.capacity - event.registeredCount;
  const isIn = event?.myRegistration?.status === 'registered';
  const places = count ? t('booking.session.placesShort', { count }) : t('events.badges.full');
  const detail = isIn ? t('events.badges.registered') : event && event.start > passed ? places : undefined;
  return {
    look: end <= passed ? 'over' : 'event',
    title,
    detail,
    spoken: [`${t('events.event')}: ${title}`, detail].filter(Boolean).join(', '),
  };
}

function blockFace({ reason: given, weather }: Block, { t, reasonOf }: Translator): CellFace {
  const reason = reasonOf(given);
  const title = t(weather ? 'grid.closedForWeather' : 'grid.blocked');
  return {
    look: 'blocked',
    icon: weather ? 'rainy' : 'ban',
    title,
    detail: reason,
    spoken: reason ? `${title}: ${reason}` : title,
  };
}

/** Words the cells of a day. What hundreds of them share, a row's time and the plain states, is worded once. */
export function cellFaces(rows: GridRow[], viewer: Viewer, { timeRange }: TimeFormats) {
  const { t } = viewer.text;
  // Only what is taken has words, so that it stands out.
  const free: CellFace = { look: 'free', title: '+', spoken: t('grid.free') };
  const peak: CellFace = { ...free, look: 'peak', spoken: `${free.spoken}, ${t('grid.peakHours')}` };
  const past: CellFace = { look: 'idle', title: '', spoken: t('grid.past') };
  const closed: CellFace = { look: 'idle', title: t('grid.closed'), spoken: t('grid.closed') };
  const rowTimes = new Map(rows.map(({ start, end }) => [start + end, timeRange(start, end)]));

  function stateOf(piece: GridPiece): CellFace {
    if (piece.kind === 'booking') {
      return { ...bookingFace(piece.booking, viewer), isNew: !viewer.firstSeenIds.has(piece.booking.id) };
    }
    if (piece.kind === 'block') {
      return piece.block.eventId ? eventFace(piece.block, viewer) : blockFace(piece.block, viewer.text);
    }
    if (piece.kind === 'spare') return piece.end <= viewer.passed ? past : closed;
    return piece.start <= viewer.passed ? past : piece.kind === 'peak' ? peak : free;
  }

  return (courtName: string, piece: GridPiece): CellFace => {
    const face = stateOf(piece);
    const time = rowTimes.get(piece.start + piece.end) ?? timeRange(piece.start, piece.end);
    return { ...face, spoken: `${courtName}, ${time}, ${face.spoken}` };
  };
}
