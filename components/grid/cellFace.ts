import type { IconName } from '@/components/ui/Icon';
import type { Translator } from '@/lib/i18n';
import type { TimeFormats } from '@/lib/i18n/timeFormats';
import type { GridPiece, GridRow } from '@/lib/rules/gridLayout';
import { everyoneOn, hasJoined, placesLeft } from '@/lib/rules/openSessions';
import type { Block } from '@/types/blocks';
import type { Booking, TimeRange } from '@/types/bookings';

export const CELL_LOOKS = ['free', 'idle', 'over', 'booked', 'mine', 'session', 'full', 'blocked'] as const;
export type CellLook = (typeof CELL_LOOKS)[number];

/** What a cell shows. `spoken` says it in full, for screen readers. */
export interface CellFace {
  look: CellLook;
  icon?: IconName;
  title: string;
  detail?: string;
  spoken: string;
}

interface Viewer {
  text: Translator;
  userId: string;
  connectedIds: ReadonlySet<string>;
  /** What starts or ends by this instant has started or ended. */
  passed: string;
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
  return {
    look: isOver ? 'over' : 'booked',
    icon: 'lock-closed',
    title: t('grid.booked'),
    detail: name,
    spoken: t('grid.bookedBy', { name }),
  };
}

function blockFace({ reason }: Block, { t }: Translator): CellFace {
  const title = t('grid.blocked');
  return {
    look: 'blocked',
    icon: 'ban',
    title,
    detail: reason,
    spoken: reason ? `${title}: ${reason}` : title,
  };
}

/** Words the cells of a day. What hundreds of them share, a row's time and the plain states, is worded once. */
export function cellFaces(rows: GridRow[], viewer: Viewer, { timeRange }: TimeFormats) {
  const { t } = viewer.text;
  const plain = (look: CellLook, title: string): CellFace => ({ look, title, spoken: title });
  const free = plain('free', t('grid.free'));
  const past = plain('idle', t('grid.past'));
  const closed = plain('idle', t('grid.closed'));

  function timeOf({ start, end }: TimeRange) {
    const isRepeated = rows.some((row) => row.repeated && row.start === start);
    return isRepeated ? `${timeRange(start, end)} (${t('grid.afterClockChange')})` : timeRange(start, end);
  }
  const rowTimes = new Map(rows.map((row) => [row.start + row.end, timeOf(row)]));

  function stateOf(piece: GridPiece) {
    if (piece.kind === 'booking') return bookingFace(piece.booking, viewer);
    if (piece.kind === 'block') return blockFace(piece.block, viewer.text);
    return piece.start <= viewer.passed ? past : piece.kind === 'slot' ? free : closed;
  }

  return (courtName: string, piece: GridPiece): CellFace => {
    const face = stateOf(piece);
    const time = rowTimes.get(piece.start + piece.end) ?? timeOf(piece);
    return { ...face, spoken: `${courtName}, ${time}, ${face.spoken}` };
  };
}
