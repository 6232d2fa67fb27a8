import { useEffect, useEffectEvent, useState } from 'react';

import { haptics } from '@/lib/device/haptics';
import { useBookCourt } from '@/lib/hooks/useBookings';
import { useSeriesPreview } from '@/lib/hooks/useBookingSeries';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useForm } from '@/lib/hooks/useForm';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import type { BookingPurpose, Wish } from '@/lib/rules/bookingWish';
import { isSameCourtTime } from '@/lib/rules/ranges';
import { useLastLength } from '@/store/useLastLength';
import {
  type Booking,
  type BookingWritten,
  type CourtTime,
  type NewBooking,
  sessionInput,
} from '@/types/bookings';
import { PLAYERS_NEEDED, isFormerMember } from '@/types/constants';
import type { Person } from '@/types/people';

import type { SessionValues } from './SessionFields';
import { useTellIfClosed } from './useTellIfClosed';
import { useTimeChoice } from './useTimeChoice';

/** What a booking starts out with, when it repeats an earlier one or fills a week of a series. */
export interface BookingPreset {
  session?: Partial<SessionValues>;
  invite?: Person[];
  inSeries?: NewBooking['inSeries'];
  owner?: Person;
}

/** An earlier booking's session, with everyone else who was on it to be asked. */
export const presetFrom = (
  { isOpenSession, playersNeeded, level, note, owner, players }: Booking,
  userId: string,
) => ({
  session: { isOpenSession, playersNeeded, level, note: (owner.id === userId && note) || '' },
  invite: [owner, ...players].filter((person) => person.id !== userId && !isFormerMember(person)),
});

/** What a booking may have besides its time and its session. */
interface Extras {
  owner: Person;
  weeklyUntil?: string;
  otherCourts: NonNullable<NewBooking['otherCourts']>;
  regulars: Person[];
  invite: Person[];
  agreedMatchId?: string;
}

const idsOf = (people: Person[]) => people.map(({ id }) => id);

/** A booking in the making. */
export function useBookingDraft(
  wish: Wish,
  purpose: BookingPurpose,
  onBooked: (booking: BookingWritten) => void,
  preset: BookingPreset = {},
) {
  const { t } = useText();
  const { span } = useClubTime();
  const me = useMe().user;
  const book = useBookCourt();
  const tellIfClosed = useTellIfClosed();
  const blankSession: SessionValues = {
    isOpenSession: Boolean(purpose.inviteUserId),
    playersNeeded: PLAYERS_NEEDED.usual,
    guests: [],
    level: null,
    note: '',
    opensDayBefore: false,
  };
  const form = useForm(sessionInput, { ...blankSession, ...preset.session });
  const [extras, setExtras] = useState<Extras>({
    owner: preset.owner ?? me,
    otherCourts: [],
    regulars: [],
    invite: preset.invite ?? [],
    agreedMatchId: purpose.agreedMatchId,
  });
  const [tried, setTried] = useState<CourtTime>();

  const { owner, weeklyUntil, otherCourts } = extras;
  const isOwn = owner.id === me.id;
  const usualMinutes = useLastLength(({ minutes }) => minutes);
  const choice = useTimeChoice(wish, { ownerId: owner.id, byAdmin: () => !isOwn, usualMinutes });
  const { courtId, courtName, start, end } = choice.time;
  const dates = {
    courtId,
    start,
    end,
    ownerId: isOwn ? undefined : owner.id,
    ...(weeklyUntil && { weeklyUntil, otherCourts }),
  };
  const preview = useSeriesPreview(dates);
  const freeDates = preview.data?.items.filter(({ problem }) => !problem).length ?? 0;

  function finish(booking: BookingWritten) {
    haptics.success();
    useLastLength.setState({ minutes: choice.minutes });
    onBooked(booking);
  }

  // When the reply is lost, the live grid may still show that the time which was free is now the member's.
  const isTried = tried !== undefined && isSameCourtTime(tried, choice.time);
  const isUnanswered = isTried && choice.wasFree && !form.isSubmitting && !book.isSuccess;
  const granted = isUnanswered
    ? choice.day?.bookings.find(({ id }) => id === choice.problem?.params?.ownBookingId)
    : undefined;
  const finishGranted = useEffectEvent(() => granted && finish(granted));
  useEffect(() => finishGranted(), [granted?.id]);

  function save() {
    setTried(choice.time);
    return form.submit(async (session) => {
      const request = book.mutateAsync({
        ...dates,
        ...session,
        ...(weeklyUntil
          ? { regulars: idsOf(extras.regulars) }
          : { opensDayBefore: preset.session?.opensDayBefore }),
        ...(isOwn && { invite: idsOf(extras.invite), agreedMatchId: extras.agreedMatchId }),
        inSeries: preset.inSeries,
      });
      const booking = await tellIfClosed(
        request,
        t('booking.book.bookedAt', { court: courtName, when: span(start, end) }),
      );
      finish(booking);
    });
  }

  return {
    choice,
    form,
    extras,
    setExtras: (changes: Partial<Extras>) => setExtras((current) => ({ ...current, ...changes })),
    isOwn,
    preview,
    freeDates,
    isPossible: weeklyUntil ? freeDates > 0 : choice.day !== undefined && !choice.problem,
    /** The server's answer, unless the sheet already says the same or the member has moved on. */
    refusal: weeklyUntil || (isTried && !choice.problem) ? form.problem : undefined,
    hasTypedText:
      !form.isSubmitting &&
      (form.values.note !== (preset.session?.note ?? '') || form.values.guests.length > 0),
    save,
  };
}

export type BookingDraft = ReturnType<typeof useBookingDraft>;
