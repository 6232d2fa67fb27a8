import { datesOf, seriesProblem } from '@/lib/rules/bookingSeries';
import { NEW_PLACES, placesProblem } from '@/lib/rules/openSessions';
import type { BookingWritten, DatesWanted, NewBooking } from '@/types/bookings';

import { askDueRegulars, chooseRegulars } from './regulars';
import { audit } from '../../features/audit';
import {
  draftOf,
  isBooking,
  placeBookings,
  previewDates,
  referencesTo,
  requireEmptyWeek,
  tellConnections,
} from '../../features/booking';
import { countSends } from '../../features/connections';
import { createSeries } from '../../features/courts';
import { giveCourtToMatch, inviteRegulars } from '../../features/invitations';
import { findMembership } from '../../features/members';
import { notify } from '../../features/notifications';
import type { ClubChange, MemberChange, MemberReading } from '../../platform/context';
import { Refusal, refusal } from '../../platform/refusal';

/** The caller, or the member whom an admin books for. */
async function ownerFor(reading: MemberReading, { ownerId = reading.userId }: DatesWanted) {
  if (ownerId === reading.userId) return { ownerId, byAdmin: false };
  if (reading.role !== 'admin') throw refusal('admins_only');
  const membership = await findMembership(reading, ownerId);
  if (membership?.status !== 'active') throw refusal('not_active', { field: 'ownerId' });
  return { ownerId, byAdmin: true };
}

export async function previewBooking(reading: MemberReading, input: DatesWanted) {
  const { timeZone } = reading.club;
  const problem = seriesProblem(input, timeZone);
  if (problem) throw new Refusal(problem);
  const owner = await ownerFor(reading, input);
  return previewDates(
    reading,
    datesOf(input, timeZone).map((time) => draftOf(time, { ...owner, session: {} })),
  );
}

/** The series that the dates go in, with the week of the first: a new one, or one that lacks that week. */
async function seriesFor(change: MemberChange, ownerId: string, { weeklyUntil, inSeries }: NewBooking) {
  if (weeklyUntil) return { id: await createSeries(change, 'booking', weeklyUntil), week: 0 };
  if (inSeries) await requireEmptyWeek(change, ownerId, inSeries);
  return inSeries;
}

/** Books a court once or weekly, for the caller or for a member, with all that follows. */
export async function bookCourt(change: MemberChange, input: NewBooking): Promise<BookingWritten> {
  const { club, userId } = change;
  const problem = seriesProblem(input, club.timeZone) ?? placesProblem(club, NEW_PLACES, input);
  if (problem) throw new Refusal(problem);
  const owner = await ownerFor(change, input);
  const series = await seriesFor(change, owner.ownerId, input);

  const drafts = datesOf(input, club.timeZone).map((time, weeksOn) =>
    draftOf(time, {
      ...owner,
      session: input,
      series: series && { id: series.id, week: series.week + weeksOn },
    }),
  );
  const results = await placeBookings(change, drafts);
  const booked = results.filter(isBooking);
  let [first] = booked;
  if (!first) throw results[0];

  if (owner.byAdmin) {
    const about = { ...referencesTo(first, userId), userId: owner.ownerId, count: booked.length };
    await notify(change, [owner.ownerId], 'booking.made', about);
    await audit(change, 'booking.made', about);
  }
  if (input.agreedMatchId || input.invitationId) first = await giveCourtToMatch(change, input, first);
  if (input.invite?.length) {
    await countSends(change, input.invite.length);
    await inviteRegulars(change, first, input.invite);
  }
  if (input.regulars?.length) await chooseRegulars(change, first, input.regulars);
  if (series) await askDueRegulars(change);
  await tellConnections(change, first);

  if (!input.weeklyUntil) return first;
  const skipped = drafts.flatMap(({ start }, index) => {
    const result = results[index];
    return result instanceof Refusal ? { start, ...result.problem } : [];
  });
  return { ...first, skipped };
}

/** One date for the caller that concerns nobody else, so that nothing can refuse it once it is placed. */
export const isPlain = (input: NewBooking) =>
  !(input.weeklyUntil || input.inSeries || input.ownerId || input.agreedMatchId || input.invitationId) &&
  !(input.guests?.length || input.invite?.length || input.regulars?.length);

/** Books for several members at once, first come first served, and gives each a booking or a refusal. */
export async function bookPlainly(change: ClubChange, requests: { ownerId: string; input: NewBooking }[]) {
  const drafts = requests.map(({ ownerId, input }) =>
    draftOf(input, { ownerId, byAdmin: false, session: input }),
  );
  const results = await placeBookings(change, drafts);
  for (const booking of results.filter(isBooking)) await tellConnections(change, booking);
  return results;
}
