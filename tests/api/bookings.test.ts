import { describe, expect, it } from 'vitest';

import { daily } from '../support/clubTimes';
import {
  berlinTime,
  book,
  gridOf,
  idsOf,
  on,
  openSession,
  TODAY,
  told,
  TOMORROW,
} from '../support/courtClub';
import { serverForFile } from '../support/suite';

const server = serverForFile();

async function setUp(settings = {}) {
  const { members, courts, ...rest } = await server.foundClub(['Ana', 'Ben'], { courts: 2, ...settings });
  return { ...rest, ana: members[0], ben: members[1], court: courts[0], other: courts[1] };
}

describe('booking a court', () => {
  it('acceptance 3: of two members who book one slot at once, one sees "Slot just taken"', async () => {
    const { ana, ben, court } = await setUp();
    await gridOf(ben);
    const replies = await Promise.all(
      [ana, ben].map((member) => member.send('POST', '/bookings', on(court, 18))),
    );
    const [won, lost] = replies.sort((one, other) => one.status - other.status);
    expect([won.status, lost.status]).toEqual([201, 409]);
    expect(lost.body.error).toMatchObject({ code: 'slot_taken', message: 'Slot just taken' });
    expect((await gridOf(ben)).bookings).toEqual([won.body]);
  });

  it('sends each change to the club with a rising version, as the grid then shows it', async () => {
    const { club, ana, ben, court } = await setUp();
    const live = await ben.listen(club.id);
    const { id } = await openSession(ana, on(court, 18));
    const made = await live.next('slot.changed');
    expect(made).toEqual({ type: 'slot.changed', date: TOMORROW, booking: (await gridOf(ben)).bookings[0] });

    await ben.must('POST', `/bookings/${id}/join`);
    const joined = (await live.next('slot.changed')).booking;
    expect([joined]).toEqual((await gridOf(ben)).bookings);
    await ana.must('DELETE', `/bookings/${id}`);
    const cancelled = (await live.next('slot.changed')).booking;
    expect([made.booking, joined, cancelled].map(({ version }) => version)).toEqual([1, 2, 3]);
    expect(cancelled.status).toBe('cancelled');
    expect((await gridOf(ben)).bookings).toEqual([]);
  });

  it('makes one booking of a double tap, and names it when the member tries their own slot again', async () => {
    const { ana, court } = await setUp();
    const tap = () => ana.must('POST', '/bookings', on(court, 18), { 'idempotency-key': 'tap' });
    const [first, second] = await Promise.all([tap(), tap()]);
    expect(second).toEqual(first);
    const again = await ana.send('POST', '/bookings', on(court, 18));
    expect(again.body.error.params).toEqual({ ownBookingId: first.id });
  });

  it('allows neighbours and other courts, and refuses a part overlap', async () => {
    const { admin, ana, ben, court, other } = await setUp();
    await book(ana, on(court, 17, 19));
    expect((await ben.send('POST', '/bookings', on(court, 18, 20))).code).toBe('slot_taken');
    await book(ben, on(court, 19));
    await book(ben, on(court, 16));
    await book(admin, on(other, 17, 19));
    expect((await gridOf(ana)).bookings).toHaveLength(4);
  });

  it('names the cause of each refusal', async () => {
    const { ana, court } = await setUp({ bookAheadDays: 7 });
    const refusals = {
      slot_past: on(court, 8, 9, TODAY),
      outside_hours: on(court, 21, 23),
      off_slot: on(court, '18:30', '19:30'),
      bad_duration: on(court, 10, 13),
      too_far_ahead: on(court, 10, 11, '2027-03-09'),
      end_before_start: on(court, 11, 10),
      bad_date: { ...on(court, 10), start: 'tomorrow' },
      too_big: { ...on(court, 10), isOpenSession: true, playersNeeded: 8 },
    };
    for (const [code, wanted] of Object.entries(refusals)) {
      const { status, body } = await ana.send('POST', '/bookings', wanted);
      expect([status, JSON.stringify(body)]).toEqual([422, expect.stringContaining(`"${code}"`)]);
    }
  });

  it('takes an instant with any offset', async () => {
    const { ana, court } = await setUp();
    const fromNewYork = {
      courtId: court.id,
      start: '2027-03-02T12:00:00-05:00',
      end: '2027-03-02T13:00:00-05:00',
    };
    expect(await book(ana, fromNewYork)).toMatchObject(on(court, 18));
  });

  it('keeps another club’s courts and bookings out of reach', async () => {
    const { ana, court } = await setUp();
    const { admin: stranger } = await server.foundClub();
    const { id } = await book(ana, on(court, 18));
    expect((await stranger.send('POST', '/bookings', on(court, 10))).status).toBe(404);
    expect((await stranger.send('GET', `/bookings/${id}`)).status).toBe(404);
    expect((await stranger.send('DELETE', `/bookings/${id}`, { reason: 'Mine' })).status).toBe(404);
    expect((await gridOf(stranger)).bookings).toEqual([]);
  });
});

describe('the daily limit', () => {
  it('counts owned bookings that have not started, on one day of play, for admins too', async () => {
    const { admin, ana, court, other } = await setUp();
    const session = await openSession(ana, on(other, 12, 13, TODAY));
    await admin.must('POST', `/bookings/${session.id}/join`);
    await book(admin, on(court, 9, 10, TODAY));
    const evening = await book(admin, on(court, 20, 21, TODAY));
    const third = () => admin.send('POST', '/bookings', on(court, 15, 16, TODAY));
    expect((await third()).code).toBe('daily_limit');
    await book(admin, on(court, 8));

    await admin.must('DELETE', `/bookings/${evening.id}`);
    await book(admin, on(court, 21, 22, TODAY));
    expect((await third()).code).toBe('daily_limit');
    server.clock.set(berlinTime(9, TODAY));
    expect((await third()).status).toBe(201);
  });
});

describe('club time', () => {
  it('opens at 14:00 on both sides of a clock change', async () => {
    const { ana } = await setUp({ openingHours: daily('14:00', '18:00') });
    expect((await gridOf(ana, '2027-03-27')).slots[0].start).toBe('2027-03-27T13:00:00.000Z');
    expect((await gridOf(ana, '2027-03-28')).slots[0].start).toBe('2027-03-28T12:00:00.000Z');
  });

  it('lets 22:00 to 24:00 be booked, on that day alone', async () => {
    const { club, ana, court } = await setUp({ openingHours: daily('00:00', '24:00') });
    const live = await ana.listen(club.id);
    const late = await book(ana, on(court, 22, 24));
    expect((await gridOf(ana)).bookings).toEqual([late]);
    expect((await gridOf(ana, '2027-03-03')).bookings).toEqual([]);
    await book(ana, on(court, 0, 1, '2027-03-03'));
    await book(ana, on(court, 1, 2, '2027-03-03'));
    const dates = [await live.next('slot.changed'), await live.next('slot.changed')];
    expect(dates.map(({ date, booking }) => [date, booking.id === late.id])).toEqual([
      [TOMORROW, true],
      ['2027-03-03', false],
    ]);
  });
});

describe('cancelling', () => {
  it('acceptance 4: a booking 1 h away cannot be cancelled, and the refusal states the cutoff', async () => {
    const { ana, court } = await setUp();
    const { id } = await book(ana, on(court, 9, 10, TODAY));
    const { status, body } = await ana.send('DELETE', `/bookings/${id}`);
    expect(status).toBe(422);
    expect(body.error).toEqual({
      code: 'past_cutoff',
      params: { hours: 2 },
      message: expect.stringContaining('2 h'),
    });
    expect((await ana.must('GET', `/bookings/${id}`)).status).toBe('confirmed');
  });

  it('works at the cutoff itself, tells the players and frees the slot', async () => {
    const { ana, ben, court } = await setUp();
    const { id } = await openSession(ana, on(court, 18));
    await ben.must('POST', `/bookings/${id}/join`);
    expect((await ben.send('DELETE', `/bookings/${id}`)).status).toBe(403);
    server.clock.set(berlinTime(16));
    await ana.must('DELETE', `/bookings/${id}`);
    expect(await told(ben, 'booking.cancelled')).toMatchObject([
      { params: { bookingId: id, actorId: ana.id } },
    ]);
    expect(await told(ana, 'booking.cancelled')).toEqual([]);
    expect((await ana.send('DELETE', `/bookings/${id}`)).code).toBe('booking_cancelled');
    await book(ben, on(court, 18));
  });

  it('by an admin needs a reason, works until the end, and is logged', async () => {
    const { admin, ana, ben, court } = await setUp();
    const [running, ended] = [await book(ana, on(court, 18)), await book(ana, on(court, 17))];
    server.clock.set(berlinTime('18:30'));
    expect((await admin.send('DELETE', `/bookings/${running.id}`, { reason: '  ' })).code).toBe(
      'reason_needed',
    );
    expect((await admin.send('DELETE', `/bookings/${ended.id}`, { reason: 'Late' })).code).toBe(
      'booking_ended',
    );
    await admin.must('DELETE', `/bookings/${running.id}`, { reason: 'Net is broken' });

    expect(await told(ana, 'booking.cancelled')).toHaveLength(1);
    expect((await ana.must('GET', `/bookings/${running.id}`)).cancelReason).toBe('Net is broken');
    expect((await ben.must('GET', `/bookings/${running.id}`)).cancelReason).toBeNull();
    expect((await admin.must('GET', '/audit')).items[0]).toMatchObject({
      action: 'booking.cancelled',
      reason: 'Net is broken',
      params: { bookingId: running.id, userId: ana.id },
    });
  });

  it('follows leaving the club, despite the cutoff, and frees the places that the member held', async () => {
    const { club, ana, ben, court, other } = await setUp();
    const started = await book(ana, on(other, 9, 11, TODAY));
    const soon = await openSession(ana, on(court, 10, 11, TODAY));
    const bens = await openSession(ben, on(court, 18), 1);
    await ben.must('POST', `/bookings/${soon.id}/join`);
    await ana.must('POST', `/bookings/${bens.id}/join`);
    server.clock.set(berlinTime('09:30', TODAY));
    await ana.must('POST', `/clubs/${club.id}/leave`);

    expect(idsOf((await gridOf(ben, TODAY)).bookings)).toEqual([started.id]);
    expect((await gridOf(ben)).bookings[0].players).toEqual([]);
    expect(await told(ben, 'booking.cancelled')).toHaveLength(1);
    // One action is one row, and the cancellation weighs more than the place that she gave up.
    expect(await told(ben, 'session.left')).toEqual([]);
  });
});

describe('next free court', () => {
  it('finds the soonest gaps of a length, across days, and follows the grid', async () => {
    const { admin, ana, court, other } = await setUp({ openingHours: daily('08:00', '12:00') });
    const search = async (query) =>
      (await ana.must('GET', `/courts/next-free?${query}`)).items.map(({ courtId, start, end }) => ({
        courtId,
        start,
        end,
      }));
    expect(await search('minutes=120&limit=1')).toEqual([on(court, 9, 11, TODAY)]);

    await book(ana, on(court, 10, 11, TODAY));
    await admin.must('POST', '/blocks', { ...on(other, 9, 10, TODAY), reason: 'Raking' });
    expect(await search('minutes=120&limit=2')).toEqual([on(other, 10, 12, TODAY), on(court, 8, 10)]);
    expect(await search(`minutes=60&limit=1&from=${berlinTime('10:30')}`)).toEqual([on(court, 11)]);
    expect((await ana.send('GET', '/courts/next-free?minutes=180')).code).toBe('bad_duration');
  });
});

describe('the calendar file', () => {
  it('has the booking’s instants, and keeps the club’s text as text', async () => {
    const { ana, court } = await setUp({ name: 'Sun, Sand; Sea', address: 'Dune 1\rEND:VEVENT\nBerlin' });
    const { id } = await book(ana, on(court, 18, 20));
    const { fileName, content } = await ana.must('GET', `/bookings/${id}/calendar`);
    expect(fileName).toBe('beach-volleyball-2027-03-02.ics');
    expect(content.split(/[\r\n]+/)).toEqual(
      expect.arrayContaining([
        `UID:${id}`,
        'DTSTART:20270302T170000Z',
        'DTEND:20270302T190000Z',
        String.raw`SUMMARY:Court 1 · Sun\, Sand\; Sea`,
        String.raw`LOCATION:Dune 1\nEND:VEVENT\nBerlin`,
      ]),
    );
  });
});
