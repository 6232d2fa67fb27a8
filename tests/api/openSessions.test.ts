import { describe, expect, it } from 'vitest';

import { berlinTime, book, idsOf, on, openSession, TODAY, told, TOMORROW } from '../support/courtClub';
import { serverForFile } from '../support/suite';

const server = serverForFile();

async function setUp() {
  const { members, courts, ...rest } = await server.foundClub(['Ana', 'Ben', 'Cleo'], { courts: 2 });
  const [ana, ben, cleo] = members;
  return { ...rest, ana, ben, cleo, court: courts[0], other: courts[1] };
}

const mayJoin = async (member, { id }) => (await member.must('GET', `/bookings/${id}`)).mayJoin;
const join = (member, { id }) => member.send('POST', `/bookings/${id}/join`);
const leave = (member, { id }) => member.send('POST', `/bookings/${id}/leave`);
const edit = (member, { id }, changes) => member.send('PATCH', `/bookings/${id}`, changes);
const listed = async (member, query = '') =>
  idsOf((await member.must('GET', `/open-sessions${query}`)).items);

describe('an open session', () => {
  it('acceptance 5: needing 1 player, lists the first to join and tells the next "Session full"', async () => {
    const { ana, ben, cleo, court } = await setUp();
    const session = await openSession(ana, on(court, 18), 1);
    await join(ben, session);
    const refused = await join(cleo, session);
    expect([refused.status, refused.body.error]).toEqual([
      422,
      { code: 'session_full', message: 'Session full' },
    ]);
    expect((await cleo.must('GET', `/bookings/${session.id}`)).players).toEqual([
      { id: ben.id, displayName: 'Ben', photoUrl: null, level: 'beginner', rating: 1000 },
    ]);
  });

  it('changes nothing on a second join, and tells the owner once', async () => {
    const { ana, ben, court } = await setUp();
    const session = await openSession(ana, on(court, 18), 1);
    const first = await join(ben, session);
    expect((await join(ben, session)).body).toEqual(first.body);
    expect(await told(ana, 'session.joined')).toMatchObject([{ params: { actorId: ben.id } }]);
  });

  it('lets a player leave inside the cutoff, but nobody join or leave once it starts', async () => {
    const { ana, ben, cleo, court } = await setUp();
    const session = await openSession(ana, on(court, 18));
    await join(ben, session);
    await join(cleo, session);
    server.clock.set(berlinTime('17:59'));
    expect(idsOf((await leave(ben, session)).body.players)).toEqual([cleo.id]);
    expect(await told(ana, 'session.left')).toHaveLength(1);
    expect((await leave(ana, session)).code).toBe('own_session');
    server.clock.set(session.start);
    expect((await join(ben, session)).code).toBe('booking_started');
    expect((await leave(cleo, session)).code).toBe('booking_started');
  });

  it('is opened, resized and closed by its owner alone, who may remove a player', async () => {
    const { admin, ana, ben, cleo, court } = await setUp();
    const session = await book(ana, on(court, 18));
    expect((await join(ben, session)).code).toBe('session_closed');
    expect((await edit(admin, session, { isOpenSession: true })).status).toBe(403);
    await edit(ana, session, { isOpenSession: true });
    await join(ben, session);
    await join(cleo, session);
    expect((await edit(ana, session, { playersNeeded: 1 })).code).toBe('below_joined');
    expect((await edit(ana, session, { playersNeeded: 2 })).body).toMatchObject({
      isOpenSession: true,
      playersNeeded: 2,
    });

    expect((await ben.send('DELETE', `/bookings/${session.id}/players/${cleo.id}`)).status).toBe(403);
    await ana.must('DELETE', `/bookings/${session.id}/players/${cleo.id}`);
    expect(await told(cleo, 'session.removed')).toHaveLength(1);
    expect([await mayJoin(cleo, session), await mayJoin(admin, session)]).toEqual([false, true]);
    expect(idsOf((await edit(ana, session, { isOpenSession: false })).body.players)).toEqual([ben.id]);
    expect((await join(cleo, session)).code).toBe('session_closed');
  });

  it('is listed while it is upcoming and has a place', async () => {
    const { ana, ben, cleo, court, other } = await setUp();
    const late = await openSession(ana, on(court, 20));
    const early = await openSession(ben, on(court, 9, 10, TODAY));
    await join(cleo, await openSession(ben, on(other, 12), 1));
    await book(ana, on(other, 18));
    await join(cleo, late);
    expect(await listed(cleo)).toEqual([early.id, late.id]);
    expect(await listed(ana, `?userId=${cleo.id}`)).toEqual([late.id]);
    expect(await listed(ana, `?userId=${ben.id}`)).toEqual([early.id]);
    server.clock.set(early.start);
    expect(await listed(cleo)).toEqual([late.id]);
  });

  it('reaches the owner’s connections, once however often it is reopened', async () => {
    const { ana, ben, cleo, court } = await setUp();
    await ana.must('POST', '/connections', { userId: ben.id });
    await ben.must('POST', '/connections', { userId: ana.id });
    const session = await openSession(ana, on(court, 18));
    await edit(ana, session, { isOpenSession: false });
    await edit(ana, session, { isOpenSession: true });
    expect(await told(ben, 'session.openedByConnection')).toHaveLength(1);
    expect(await told(cleo, 'session.openedByConnection')).toEqual([]);
    expect(await listed(ben, '?connections=true')).toEqual([session.id]);
    expect(await listed(cleo, '?connections=true')).toEqual([]);
    await join(ben, session);
    expect(await listed(ben, '?connections=true')).toEqual([]);
  });

  it('looks merely closed between two members, one of whom blocked the other', async () => {
    const { ana, ben, court } = await setUp();
    const [anas, bens] = [await openSession(ana, on(court, 18)), await openSession(ben, on(court, 19))];
    await ana.must('PUT', `/blocked-members/${ben.id}`);
    expect([(await join(ben, anas)).code, (await join(ana, bens)).code]).toEqual([
      'session_closed',
      'session_closed',
    ]);
    expect(await listed(ben)).toEqual([bens.id]);
    expect([await mayJoin(ben, anas), await mayJoin(ana, bens)]).toEqual([false, false]);
  });

  it('takes its pending invitations with it when cancelled', async () => {
    const { ana, ben, court } = await setUp();
    const { id } = await openSession(ana, on(court, 18));
    await ana.must('POST', '/invitations', { kind: 'session', userId: ben.id, bookingId: id });
    await ana.must('DELETE', `/bookings/${id}`);
    expect((await ben.must('GET', '/invitations')).items).toMatchObject([{ status: 'withdrawn' }]);
  });
});

describe('watching a slot', () => {
  const watching = async (member) => (await member.must('GET', '/watches')).items;

  it('notifies once when the time frees up', async () => {
    const { ana, ben, court, other } = await setUp();
    const first = await book(ana, on(court, 18, 20));
    const elsewhere = await book(ana, on(other, 18));
    expect((await ben.send('PUT', '/watches', on(court, 10))).code).toBe('slot_is_free');
    for (const hour of [18, 18, 19]) await ben.must('PUT', '/watches', on(court, hour));
    await ana.must('DELETE', `/bookings/${elsewhere.id}`);
    expect(await watching(ben)).toEqual([on(court, 18), on(court, 19)]);

    await ana.must('DELETE', `/bookings/${first.id}`);
    await ana.must('DELETE', `/bookings/${(await book(ana, on(court, 18))).id}`);
    expect(await told(ben, 'slot.freed')).toMatchObject([
      { params: { courtId: court.id, start: first.start } },
    ]);
    expect(await watching(ben)).toEqual([]);
  });

  it('is forgotten once its time is over', async () => {
    const { ana, ben, court } = await setUp();
    await book(ana, on(court, 18, 20));
    for (const hour of [18, 19]) await ben.must('PUT', '/watches', on(court, hour));
    server.clock.set(berlinTime(19));
    await server.sweep();
    const stored = server.db.selectFrom('slotWatches').select('startsAt').where('userId', '=', ben.id);
    expect(await stored.execute()).toEqual([{ startsAt: berlinTime(19) }]);
  });

  it('waits out a block that replaces the booking', async () => {
    const { admin, ana, ben, court } = await setUp();
    await book(ana, on(court, 18));
    await ben.must('PUT', '/watches', on(court, 18));
    const block = await admin.must('POST', '/blocks', {
      ...on(court, 17, 20),
      reason: 'Rain',
      cancelBookings: true,
    });
    expect(await told(ben, 'slot.freed')).toEqual([]);
    await admin.must('DELETE', `/blocks/${block.id}`);
    expect(await told(ben, 'slot.freed')).toHaveLength(1);
  });

  it('notifies once of a place in a full session, and not after it is stopped', async () => {
    const { admin, ana, ben, cleo, court } = await setUp();
    const session = await openSession(ana, on(court, 18), 1);
    await join(ben, session);
    await cleo.must('PUT', '/watches', on(court, 18));
    await admin.must('PUT', '/watches', on(court, 18));
    await admin.must('DELETE', '/watches', { courtId: court.id, start: session.start });
    for (const step of [leave, join, leave]) await step(ben, session);
    expect(await told(cleo, 'session.placeFreed')).toMatchObject([{ params: { bookingId: session.id } }]);
    expect(await told(admin, 'session.placeFreed')).toEqual([]);
  });
});

describe('my schedule', () => {
  const scheduleOf = async (member, query = '') => (await member.must('GET', `/schedule?${query}`)).items;

  it('has owned and joined bookings, upcoming until they end, by days and in pages', async () => {
    const { ana, ben, court } = await setUp();
    const next = await book(ana, on(court, 10, 11, '2027-03-03'));
    const joined = await openSession(ben, on(court, 18));
    const first = await book(ana, on(court, 9, 10, TODAY));
    await join(ana, joined);
    await book(ben, on(court, 12));
    await ana.must('DELETE', `/bookings/${(await book(ana, on(court, 14))).id}`);

    const page = await ana.must('GET', '/schedule?limit=2');
    expect(idsOf(page.items)).toEqual([first.id, joined.id]);
    expect(idsOf(await scheduleOf(ana, `limit=2&cursor=${page.nextCursor}`))).toEqual([next.id]);
    server.clock.set(berlinTime('18:59'));
    expect(idsOf(await scheduleOf(ana, 'when=upcoming'))).toEqual([joined.id, next.id]);
    server.clock.set(joined.end);
    expect(idsOf(await scheduleOf(ana, 'when=past'))).toEqual([joined.id, first.id]);
    expect(idsOf(await scheduleOf(ana, `from=${TOMORROW}&to=2027-03-03`))).toEqual([joined.id, next.id]);
  });

  it('has event registrations, and an agreed match that becomes its booking once it has a court', async () => {
    const { admin, ana, ben, cleo, court } = await setUp();
    const times = { start: berlinTime(9), end: berlinTime(11) };
    const event = await admin.must('POST', '/events', {
      type: 'training',
      title: 'Serves',
      capacity: 8,
      ...times,
    });
    await ana.must('POST', `/events/${event.id}/register`);
    let invitation;
    for (const guest of [ben, cleo]) {
      invitation = await ana.must('POST', '/invitations', {
        kind: 'match',
        userId: guest.id,
        proposedAt: berlinTime(18),
      });
      await guest.must('POST', `/invitations/${invitation.id}/accept`);
    }
    const [registration, match, ...rest] = await scheduleOf(ana);
    expect(registration).toMatchObject({ kind: 'registration', ...times, event: { title: 'Serves' } });
    expect([match.kind, idsOf(match.players).sort(), rest]).toEqual([
      'invitation',
      [ben.id, cleo.id].sort(),
      [],
    ]);
    expect(idsOf((await scheduleOf(ben))[0].players).sort()).toEqual([ana.id, cleo.id].sort());
    expect(await scheduleOf(ana, 'bookingsOnly=true')).toEqual([]);

    const booking = await book(ana, on(court, 18), { invitationId: invitation.id });
    expect(idsOf(booking.players).sort()).toEqual([ben.id, cleo.id].sort());
    expect(await scheduleOf(ben)).toMatchObject([{ kind: 'booking', booking }]);
  });
});
