import type { IconName } from '@/components/ui/Icon';
import type { Translator } from '@/lib/i18n';
import type { GridPiece } from '@/lib/rules/gridLayout';
import { everyoneOn, hasJoined, placesLeft } from '@/lib/rules/openSessions';
import type { Booking } from '@/types/bookings';

export type CellLook = 'free' | 'idle' | 'over' | 'booked' | 'mine' | 'session' | 'full' | 'blocked';

/** What a cell shows. `spoken` is the state in full, for screen readers. */
export interface CellFace {
  look: CellLook;
  icon?: IconName;
  title: string;
  detail?: string;
  spoken: string;
  starred?: boolean;
}

export interface Viewpoint {
  text: Translator;
  userId: string;
  connectedIds: ReadonlySet<string>;
  /** What starts or ends by this instant has started or ended. */
  passed: string;
}

function bookingFace(booking: Booking, { text, userId, connectedIds, passed }: Viewpoint): CellFace {
  const { t, nameOf } = text;
  const name = nameOf(booking.owner);
  const count = placesLeft(booking);
  const isJoinable = booking.isOpenSession && booking.start > passed;
  const placesShown = count > 0 ? t('booking.session.placesShort', { count }) : t('booking.session.full');
  const placesSpoken = count > 0 ? t('booking.session.placesLeft', { count }) : t('errors.session_full');
  const isOver = booking.end <= passed;

  if (booking.owner.id === userId || hasJoined(booking, userId)) {
    const isOwner = booking.owner.id === userId;
    const role = isOwner ? t('booking.grid.yours') : t('booking.grid.playingWith', { name });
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
    const spoken = [t('booking.grid.sessionBy', { name }), placesSpoken];
    return {
      look: count > 0 ? 'session' : 'full',
      icon: 'people',
      title: placesShown,
      detail: name,
      spoken: (starred ? [...spoken, t('booking.grid.withConnection')] : spoken).join(', '),
      starred,
    };
  }
  return {
    look: isOver ? 'over' : 'booked',
    icon: 'lock-closed',
    title: t('booking.grid.booked'),
    detail: name,
    spoken: t('booking.grid.bookedBy', { name }),
  };
}

export function cellFace(piece: GridPiece, viewpoint: Viewpoint): CellFace {
  const { t } = viewpoint.text;
  if (piece.kind === 'booking') return bookingFace(piece.booking, viewpoint);
  if (piece.kind === 'block') {
    const title = t('booking.grid.blocked');
    const { reason } = piece.block;
    return {
      look: 'blocked',
      icon: 'ban',
      title,
      detail: reason,
      spoken: reason ? `${title}: ${reason}` : title,
    };
  }
  const state = piece.start <= viewpoint.passed ? 'past' : piece.kind === 'slot' ? 'free' : 'closed';
  const title = t(`booking.grid.${state}`);
  return { look: state === 'free' ? 'free' : 'idle', title, spoken: title };
}
