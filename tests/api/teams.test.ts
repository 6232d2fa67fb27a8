import { describe, expect, test } from 'vitest';

import { enter, formTeam, publishEvent, standingOf } from '../support/clubEvents';
import { told } from '../support/courtClub';
import { serverForFile } from '../support/suite';

const server = serverForFile();

/** Two pairs and a doubles event with one place. */
async function twoPairs() {
  const { club, admin, members } = await server.foundClub(['Ana', 'Ben', 'Cleo', 'Dan', 'Eva']);
  const [ana, ben, cleo, dan, eva] = members;
  const aces = await formTeam('Aces', ana, ben);
  const diggers = await formTeam('Diggers', cleo, dan);
  const event = await publishEvent(admin, { format: 'team', teamSize: 2, capacity: 1 });
  return { club, ana, ben, cleo, dan, eva, aces, diggers, event };
}

const invite = (captain, team, member) =>
  captain.send('POST', `/teams/${team.id}/members`, { memberIds: [member.id] });

describe('a team', () => {
  test('an invitee declines, is asked again and accepts', async () => {
    const { ana, eva, aces } = await twoPairs();
    expect((await eva.send('POST', `/teams/${aces.id}/accept`)).code).toBe('team_invite_gone');
    await invite(ana, aces, eva);
    await invite(ana, aces, eva);
    expect(await told(eva, 'team.invited')).toHaveLength(1);
    expect((await eva.must('GET', '/teams?status=pending')).items).toMatchObject([{ name: 'Aces' }]);

    await eva.must('POST', `/teams/${aces.id}/decline`);
    expect((await eva.send('GET', `/teams/${aces.id}`)).status).toBe(404);
    await invite(ana, aces, eva);
    await eva.must('POST', `/teams/${aces.id}/accept`);
    expect((await eva.must('GET', '/teams')).items).toMatchObject([{ name: 'Aces' }]);
  });

  test('only the captain renames, invites, removes and deletes', async () => {
    const { ana, ben, eva, aces } = await twoPairs();
    const path = `/teams/${aces.id}`;
    const tries = [
      await ben.send('PATCH', path, { name: 'Mine' }),
      await invite(ben, aces, eva),
      await ben.send('DELETE', `${path}/members/${ana.id}`),
      await ben.send('DELETE', path),
    ];
    expect(tries.map(({ code }) => code)).toEqual(Array(4).fill('captain_only'));
    expect((await ana.must('PATCH', path, { name: '  Sand   Aces ' })).name).toBe('Sand Aces');
  });

  test('an outsider cannot be invited, and then no team is made', async () => {
    const { eva } = await twoPairs();
    const outsider = await server.signUp('Otto');
    expect((await eva.send('POST', '/teams', { name: 'Duo', memberIds: [outsider.id] })).code).toBe(
      'not_active',
    );
    expect((await eva.must('GET', '/teams')).items).toEqual([]);
  });

  test('a block ends an open invitation and stops a new one', async () => {
    const { ana, eva, aces } = await twoPairs();
    await invite(ana, aces, eva);
    await eva.must('PUT', `/blocked-members/${ana.id}`);
    expect((await eva.must('GET', '/teams?status=pending')).items).toEqual([]);
    expect((await invite(ana, aces, eva)).code).toBe('cannot_invite');
  });

  test('a departing captain hands over to whoever accepted first', async () => {
    const { club, ben, cleo, eva } = await twoPairs();
    const team = await eva.must('POST', '/teams', { name: 'Trio', memberIds: [ben.id, cleo.id] });
    for (const mate of [cleo, ben]) await mate.must('POST', `/teams/${team.id}/accept`);
    await eva.must('POST', `/clubs/${club.id}/leave`);
    expect(await ben.must('GET', `/teams/${team.id}`)).toMatchObject({
      captainId: cleo.id,
      members: { length: 2 },
    });
    expect(await told(cleo, 'team.captained')).toHaveLength(1);
  });
});

describe('a team event', () => {
  test('takes a team of the exact size from its captain, and each player once', async () => {
    const { ana, ben, eva, aces, event } = await twoPairs();
    const team = await eva.must('POST', '/teams', { name: 'Duo', memberIds: [ben.id] });
    expect((await enter(ana, event)).code).toBe('team_needed');
    expect((await enter(ben, event, aces)).code).toBe('captain_only');
    expect((await enter(eva, event, team)).code).toBe('wrong_team_size');

    expect((await enter(ana, event, aces)).body).toEqual({ status: 'registered' });
    expect(await standingOf(ben, event)).toBe('registered');
    expect(await told(ben, 'event.teamRegistered')).toHaveLength(1);
    expect((await ben.send('DELETE', `/events/${event.id}/register`)).code).toBe('captain_only');
    await ben.must('POST', `/teams/${team.id}/accept`);
    expect((await enter(eva, event, team)).code).toBe('player_already_entered');
  });

  test.each([
    ['a member leaves it', ({ ben, aces }) => ben.must('DELETE', `/teams/${aces.id}/members/${ben.id}`)],
    ['its captain leaves the club', ({ ana, club }) => ana.must('POST', `/clubs/${club.id}/leave`)],
    ['it is deleted', ({ ana, aces }) => ana.must('DELETE', `/teams/${aces.id}`)],
  ])('a team is withdrawn and told when %s', async (_, act) => {
    const scene = await twoPairs();
    const { ana, ben, cleo, dan, aces, diggers, event } = scene;
    await enter(ana, event, aces);
    expect((await enter(cleo, event, diggers)).body.status).toBe('waitlisted');
    await act(scene);
    expect(await standingOf(ben, event)).toBeNull();
    expect(await told(ben, 'event.teamWithdrawn')).toHaveLength(1);
    expect(await standingOf(dan, event)).toBe('registered');
    expect(await told(dan, 'event.promoted')).toHaveLength(1);
  });

  test('a spare member steps in, and the team keeps its place', async () => {
    const { ana, ben, eva, aces, event } = await twoPairs();
    await enter(ana, event, aces);
    await invite(ana, aces, eva);
    await eva.must('POST', `/teams/${aces.id}/accept`);
    expect(await standingOf(eva, event)).toBeNull();
    await ana.must('DELETE', `/teams/${aces.id}/members/${ben.id}`);
    expect([await standingOf(ben, event), await standingOf(eva, event)]).toEqual([null, 'registered']);
  });

  test('a past event keeps the players of a deleted team', async () => {
    const { ana, aces, event } = await twoPairs();
    await enter(ana, event, aces);
    server.clock.set(event.end);
    await ana.must('DELETE', `/teams/${aces.id}`);
    expect((await ana.must('GET', `/events/${event.id}`)).registrations).toMatchObject([
      { status: 'registered', team: null, players: [{ displayName: 'Ana' }, { displayName: 'Ben' }] },
    ]);
  });
});
