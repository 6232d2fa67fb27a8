import { describe, expect, test } from 'vitest';

import { enter, EVENT_START, eventFields, publishEvent, standingOf } from '../support/clubEvents';
import { told } from '../support/courtClub';
import { serverForFile } from '../support/suite';

const server = serverForFile();

/** An event for two, which Ana and Ben fill. Cleo and Dan have not registered. */
async function fullEvent(fields = {}) {
  const { club, admin, members } = await server.foundClub(['Ana', 'Ben', 'Cleo', 'Dan']);
  const [ana, ben, cleo, dan] = members;
  const event = await publishEvent(admin, fields);
  await enter(ana, event);
  await enter(ben, event);
  const patch = (changes) => admin.send('PATCH', `/events/${event.id}`, changes);
  const withdraw = (member) => member.send('DELETE', `/events/${event.id}/register`);
  return { club, admin, ana, ben, cleo, dan, event, patch, withdraw };
}

describe('registering', () => {
  test('acceptance 9: the third is waitlisted, then promoted and notified', async () => {
    const { ana, cleo, dan, event, withdraw } = await fullEvent();
    expect((await enter(cleo, event)).body).toEqual({ status: 'waitlisted' });
    await enter(dan, event);

    expect((await withdraw(ana)).body).toEqual({ status: 'withdrawn' });

    expect(await standingOf(ana, event)).toBeNull();
    expect(await standingOf(cleo, event)).toBe('registered');
    expect(await told(cleo, 'event.promoted')).toMatchObject([{ params: { eventId: event.id } }]);
    expect(await told(dan, 'event.promoted')).toEqual([]);
    expect(await dan.must('GET', `/events/${event.id}`)).toMatchObject({
      registeredCount: 2,
      waitlistedCount: 1,
      myRegistration: { status: 'waitlisted', waitlistPosition: 1 },
      registrations: ['Ben', 'Cleo', 'Dan'].map((displayName) => ({ players: [{ displayName }] })),
    });
  });

  test('registering twice changes nothing, and registering again goes to the back', async () => {
    const { ana, cleo, dan, event, withdraw } = await fullEvent();
    for (const member of [cleo, dan, cleo]) await enter(member, event);
    await withdraw(ana);
    await enter(ana, event);
    expect(await ana.must('GET', `/events/${event.id}`)).toMatchObject({
      waitlistedCount: 2,
      myRegistration: { waitlistPosition: 2 },
    });
  });

  test('it closes at the deadline, though the waitlist still moves', async () => {
    const registrationDeadline = '2027-03-04T09:00:00.000Z';
    const { ana, cleo, dan, event, withdraw } = await fullEvent({ registrationDeadline });
    server.clock.set(registrationDeadline);
    server.clock.advance({ ms: -1 });
    await enter(cleo, event);
    server.clock.advance({ ms: 1 });
    expect((await enter(dan, event)).code).toBe('registration_closed');
    await withdraw(ana);
    expect(await standingOf(cleo, event)).toBe('registered');
  });

  test('the cutoff binds a place, but not the waitlist or a late promotion', async () => {
    const { ana, ben, cleo, dan, event, patch, withdraw } = await fullEvent();
    for (const member of [cleo, dan]) await enter(member, event);
    server.clock.set(EVENT_START);
    server.clock.advance({ hours: -2 });
    expect((await withdraw(ana)).status).toBe(200);
    await enter(ana, event);

    server.clock.advance({ ms: 1 });
    expect((await withdraw(ben)).body.error).toMatchObject({ code: 'past_cutoff', params: { hours: 2 } });
    expect((await withdraw(cleo)).code).toBe('past_cutoff');
    expect((await withdraw(ana)).status).toBe(200);
    await patch({ capacity: 3 });
    expect(await standingOf(dan, event)).toBe('registered');
    expect((await withdraw(dan)).status).toBe(200);
  });

  test('a member who leaves the club frees their place, whatever the cutoff', async () => {
    const { club, ana, cleo, event } = await fullEvent();
    await enter(cleo, event);
    server.clock.set(EVENT_START);
    server.clock.advance({ minutes: -5 });
    await ana.must('POST', `/clubs/${club.id}/leave`);
    expect(await standingOf(cleo, event)).toBe('registered');
  });
});

describe('organising', () => {
  test.each([
    [{ end: EVENT_START }, 'end_before_start', 'end'],
    [{ start: '2027-02-01T09:00:00Z' }, 'event_in_past', 'start'],
    [{ registrationDeadline: '2027-03-06T09:01:00Z' }, 'deadline_after_start', 'registrationDeadline'],
    [{ format: 'team' }, 'required', 'teamSize'],
  ])('%j is refused under its field', async (fields, code, field) => {
    const { admin } = await server.foundClub();
    const { body } = await admin.send('POST', '/events', eventFields(fields));
    expect(body.error).toMatchObject({ code, params: { field } });
  });

  test('more capacity promotes in order, and less than those registered is refused', async () => {
    const { cleo, dan, event, patch } = await fullEvent();
    for (const member of [dan, cleo]) await enter(member, event);
    await patch({ capacity: 3 });
    expect([await standingOf(dan, event), await standingOf(cleo, event)]).toEqual([
      'registered',
      'waitlisted',
    ]);
    expect((await patch({ capacity: 2 })).code).toBe('capacity_below_registered');
    expect((await patch({ format: 'team', teamSize: 2 })).code).toBe('event_format_fixed');
  });

  test('those in the event hear of real changes only, and other fields stay', async () => {
    const { ana, cleo, dan, event, patch } = await fullEvent({ feeNote: '5 each' });
    await enter(cleo, event);
    await patch({ title: event.title });
    const start = '2027-03-06T08:00:00.000Z';
    expect((await patch({ start })).body).toMatchObject({
      start,
      registrationDeadline: start,
      feeNote: '5 each',
    });
    const heard = await Promise.all([ana, cleo, dan].map((member) => told(member, 'event.changed')));
    expect(heard.map((rows) => rows.length)).toEqual([1, 1, 0]);
  });

  test('closing can be undone, and cancelling cannot', async () => {
    const { ana, cleo, dan, event, patch } = await fullEvent();
    await patch({ status: 'closed' });
    expect((await enter(cleo, event)).code).toBe('registration_closed');
    await patch({ status: 'open' });
    expect((await enter(cleo, event)).status).toBe(200);

    await patch({ status: 'cancelled', capacity: 9 });
    expect(await told(ana, 'event.cancelled')).toHaveLength(1);
    expect(await told(cleo, 'event.promoted')).toEqual([]);
    expect((await enter(dan, event)).code).toBe('event_cancelled');
    expect((await patch({ status: 'open' })).code).toBe('event_cancelled');
  });

  test('members cannot organise, and other clubs see nothing', async () => {
    const { ana, event } = await fullEvent();
    const { admin: stranger } = await server.foundClub();
    expect((await ana.send('POST', '/events', eventFields())).status).toBe(403);
    expect((await ana.send('PATCH', `/events/${event.id}`, { title: 'Mine' })).status).toBe(403);
    expect((await enter(stranger, event)).status).toBe(404);
    expect((await stranger.must('GET', '/events')).items).toEqual([]);
  });

  test('the list pages by start, and an event is past once it ends', async () => {
    const { admin } = await server.foundClub();
    const later = await publishEvent(admin);
    const sooner = await publishEvent(admin, { start: '2027-03-02T09:00:00Z', end: '2027-03-02T10:00:00Z' });
    const first = await admin.must('GET', '/events?limit=1');
    const second = await admin.must('GET', `/events?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items]).toMatchObject([{ id: sooner.id }, { id: later.id }]);
    server.clock.set(sooner.end);
    expect((await admin.must('GET', '/events?when=past')).items).toMatchObject([{ id: sooner.id }]);
  });
});
