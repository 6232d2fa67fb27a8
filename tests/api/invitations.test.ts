import { describe, expect, test } from 'vitest';

import { berlinTime, book, idsOf, on, openSession, told } from '../support/courtClub';
import { accept, connect, inviteTo, propose, statusOf } from '../support/social';
import { NOW, serverForFile } from '../support/suite';

const server = serverForFile();

async function club() {
  const { members, courts } = await server.foundClub(['Ana', 'Ben', 'Cleo', 'Dan'], { courts: 1 });
  const [ana, ben, cleo, dan] = members;
  return { ana, ben, cleo, dan, court: courts[0] };
}
const schedule = async (member) => (await member.must('GET', '/schedule')).items.map(({ kind }) => kind);
const waiting = async (member) => idsOf((await member.must('GET', '/invitations?view=waiting')).items);

describe('session invitations', () => {
  test('hold no place, and stay open when the session is full', async () => {
    const { ana, ben, cleo, court } = await club();
    const session = await openSession(ana, on(court, 10), 1);
    const invitation = await inviteTo(session, ana, ben);
    await cleo.must('POST', `/bookings/${session.id}/join`);

    expect((await accept(ben, invitation)).body.error.message).toBe('Session full');
    await cleo.must('POST', `/bookings/${session.id}/leave`);
    expect((await accept(ben, invitation)).body).toMatchObject({
      status: 'accepted',
      players: [{ id: ana.id }, { id: ben.id }],
    });
    expect((await accept(ben, invitation)).status).toBe(200);
    expect(await told(ana, 'invitation.accepted')).toHaveLength(1);
  });

  test('come from the owner or a joined player, once per invitee, and only the invitee answers', async () => {
    const { ana, ben, cleo, dan, court } = await club();
    const session = await openSession(ana, on(court, 10));
    await expect(inviteTo(session, ben, cleo)).rejects.toThrow('forbidden');
    await ben.must('POST', `/bookings/${session.id}/join`);
    const invitation = await inviteTo(session, ben, cleo);

    await expect(inviteTo(session, ana, cleo)).rejects.toThrow('already_invited');
    await expect(inviteTo(session, ana, ben)).rejects.toThrow('invitee_playing');
    expect((await accept(ben, invitation)).status).toBe(403);
    expect((await accept(dan, invitation)).status).toBe(404);
    await ana.must('PATCH', `/bookings/${session.id}`, { isOpenSession: false });
    expect((await accept(cleo, invitation)).code).toBe('session_closed');
  });

  test('follow the booking: joining directly accepts, and cancelling withdraws', async () => {
    const { ana, ben, cleo, court } = await club();
    const session = await openSession(ana, on(court, 10));
    const [forBen, forCleo] = [await inviteTo(session, ana, ben), await inviteTo(session, ana, cleo)];
    await ben.must('POST', `/bookings/${session.id}/join`);
    expect(await statusOf(ana, forBen)).toBe('accepted');

    await ana.must('DELETE', `/bookings/${session.id}`);
    expect((await accept(cleo, forCleo)).code).toBe('invitation_withdrawn');
    expect(await told(cleo, 'invitation.withdrawn')).toHaveLength(1);
  });

  test('one mistaken decline does not prevent a later invitation', async () => {
    const { ana, ben, court } = await club();
    const session = await openSession(ana, on(court, 10));
    const first = await inviteTo(session, ana, ben);
    await ben.must('POST', `/invitations/${first.id}/decline`);

    expect((await accept(ben, first)).code).toBe('invitation_answered');
    expect((await accept(ben, await inviteTo(session, ana, ben))).body.status).toBe('accepted');
  });
});

describe('match invitations', () => {
  test('run from a proposed time through a court to a result', async () => {
    const { ana, ben, cleo, dan, court } = await club();
    const batch = { kind: 'match', userIds: [ben.id, cleo.id, dan.id, ben.id], proposedAt: berlinTime(18) };
    const [forBen, forCleo, forDan] = (await ana.must('POST', '/invitations/batch', batch)).items;
    await accept(ben, forBen);
    await accept(cleo, forCleo);
    expect([await schedule(ana), await schedule(ben)]).toEqual([['invitation'], ['invitation']]);
    await expect(book(dan, on(court, 19), { invitationId: forDan.id })).rejects.toThrow(
      'invitation_not_accepted',
    );

    const booking = await book(ben, on(court, 19), { invitationId: forBen.id });
    expect(idsOf(booking.players).sort()).toEqual([ana.id, cleo.id].sort());
    expect((await accept(dan, forDan)).body).toMatchObject({ bookingId: booking.id, start: berlinTime(19) });
    expect(await schedule(dan)).toEqual(['booking']);
    expect(await told(ana, 'agreedMatch.moved')).toHaveLength(1);
    expect(await waiting(dan)).toEqual([]);

    server.clock.set(berlinTime(20));
    expect(await waiting(dan)).toEqual([forDan.id]);
    const match = await ben.must('POST', '/matches', {
      format: 'doubles',
      teamA: [ana.id, ben.id],
      teamB: [cleo.id, dan.id],
      sets: [{ a: 21, b: 17 }],
      invitationId: forBen.id,
    });
    expect((await dan.must('GET', `/invitations/${forDan.id}`)).matchId).toBe(match.id);
    expect(await waiting(dan)).toEqual([]);
  });

  test('lives on when its inviter leaves the court that the invitee booked', async () => {
    const { ana, ben, court } = await club();
    const invitation = await propose(ana, ben, { format: 'singles' });
    await accept(ben, invitation);
    const booking = await book(ben, on(court, 18), { invitationId: invitation.id });
    await ana.must('POST', `/bookings/${booking.id}/leave`);

    expect(await statusOf(ben, invitation)).toBe('accepted');
    expect(await told(ben, 'session.left')).toHaveLength(1);
    server.clock.set(berlinTime(19));
    expect([await waiting(ana), await waiting(ben)]).toEqual([[], [invitation.id]]);
  });

  test('a singles match has one place, which calling off frees', async () => {
    const { ana, ben, cleo } = await club();
    const forBen = await propose(ana, ben, { format: 'singles' });
    const forCleo = await propose(ana, cleo, { format: 'singles' });
    await accept(ben, forBen);
    expect((await accept(cleo, forCleo)).code).toBe('session_full');

    await ben.must('DELETE', `/invitations/${forBen.id}`);
    expect(await told(ana, 'agreedMatch.left')).toHaveLength(1);
    expect((await accept(cleo, forCleo)).body.status).toBe('accepted');
  });

  test('an expired invitation is refused as expired, and does not prevent a new one', async () => {
    const { ana, ben } = await club();
    const invitation = await propose(ana, ben);
    server.clock.set(berlinTime(18));

    expect((await accept(ben, invitation)).code).toBe('invitation_expired');
    expect(await statusOf(ana, invitation)).toBe('expired');
    expect((await propose(ana, ben, { proposedAt: berlinTime(19) })).status).toBe('pending');
  });

  test('"connections only" turns strangers away, and a refused batch sends nothing', async () => {
    const { ana, ben, cleo } = await club();
    await ben.must('PATCH', '/me', { invitesFromConnectionsOnly: true });
    const batch = { kind: 'match', userIds: [cleo.id, ben.id], proposedAt: berlinTime(18) };

    expect((await ana.send('POST', '/invitations/batch', batch)).body.error.message).toBe(
      'Ben cannot be invited right now',
    );
    expect(await waiting(cleo)).toEqual([]);
    await connect(ana, ben);
    expect((await ana.must('POST', '/invitations/batch', batch)).items).toHaveLength(2);
  });

  test.each([
    [{ proposedAt: NOW }, 'invitation_in_past'],
    [{ proposedAt: '2031-01-01T10:00:00Z' }, 'invitation_too_far'],
    [{ proposedAt: undefined }, 'invitation_needs_time'],
    [{ kind: 'session' }, 'invitation_needs_booking'],
    [{ note: 'x'.repeat(201) }, 'too_long'],
  ])('%j is refused with its cause', async (fields, code) => {
    const [ana, ben] = (await server.foundClub(['Ana', 'Ben'])).members;
    await expect(propose(ana, ben, fields)).rejects.toThrow(code);
  });
});
