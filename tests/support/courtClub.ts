import { instantAt } from '@/lib/rules/clubTime';

/** The day of `NOW`, a Monday, and the one after. */
export const TODAY = '2027-03-01';
export const TOMORROW = '2027-03-02';

export const berlinTime = (hour: number | string, day = TOMORROW) =>
  instantAt(day, typeof hour === 'number' ? `${String(hour).padStart(2, '0')}:00` : hour, 'Europe/Berlin');

/** A court from one hour on Berlin's clock to another. */
export const on = (court, from, to = from + 1, day = TOMORROW) => ({
  courtId: court.id,
  start: berlinTime(from, day),
  end: berlinTime(to, day),
});

export const gridOf = (member, day = TOMORROW) => member.must('GET', `/courts/availability?date=${day}`);

export const book = (member, time, more = {}) => member.must('POST', '/bookings', { ...time, ...more });

export const openSession = (member, time, playersNeeded = 3) =>
  book(member, time, { isOpenSession: true, playersNeeded });

export const told = async (member, type) => (await member.inbox()).filter((row) => row.type === type);

export const idsOf = (rows) => rows.map(({ id }) => id);
