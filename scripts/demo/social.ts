import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { dayOf, instantAt, shiftDay } from '@/lib/rules/clubTime';
import { everyoneOn, placesLeft } from '@/lib/rules/openSessions';
import { bookingEndpoints } from '@/types/endpoints/bookings';
import { connectionEndpoints } from '@/types/endpoints/connections';
import { invitationEndpoints } from '@/types/endpoints/invitations';
import { inviteLinkEndpoints } from '@/types/endpoints/inviteLinks';
import { safetyEndpoints } from '@/types/endpoints/safety';

import { cycle, type Demo, type DemoPerson } from './demo';

async function seedConnections({ admin, member, others, call, today, travelTo }: Demo) {
  const ask = (from: DemoPerson, to: DemoPerson) =>
    call(from, connectionEndpoints.request, { userId: to.id });
  async function connect(one: DemoPerson, other: DemoPerson) {
    await ask(one, other);
    await ask(other, one);
  }

  travelTo(subDays(today, 20));
  for (const [index, person] of others.entries()) {
    await connect(person, cycle(others, index + 1));
    await connect(person, cycle(others, index + 3));
  }
  for (const index of [0, 3, 6, 7, 8]) await connect(member, cycle(others, index));
  for (const index of [1, 3, 4]) await connect(admin, cycle(others, index));

  travelTo(subHours(today, 5));
  await ask(cycle(others, 9), member);
  await ask(cycle(others, 5), admin);
  await ask(member, cycle(others, 2));
}

async function seedInvitations({ member, others, club, call, today, travelTo }: Demo) {
  const at = (days: number, time: string) =>
    instantAt(shiftDay(dayOf(today, club.timeZone), days), time, club.timeZone);
  const one = (index: number) => cycle(others, index);
  travelTo(subHours(today, 2));

  await call(one(6), invitationEndpoints.send, {
    kind: 'match',
    format: 'singles',
    userId: member.id,
    proposedAt: at(3, '19:00'),
    note: 'I want my rematch!',
  });

  const sessions = await call(member, bookingEndpoints.openSessions, {});
  const session = sessions.items.find(
    (one) => one.start > at(3, '00:00') && placesLeft(one) > 0 && !everyoneOn(one).includes(member.id),
  );
  const host = others.find(({ id }) => id === session?.owner.id);
  if (session && host)
    await call(host, invitationEndpoints.send, { kind: 'session', userId: member.id, bookingId: session.id });

  const sent = await call(member, invitationEndpoints.sendSeveral, {
    kind: 'match',
    userIds: [3, 7, 8, 10].map((index) => one(index).id),
    proposedAt: at(6, '17:00'),
    note: 'Best of three, then drinks',
  });
  await call(one(3), invitationEndpoints.accept, { invitationId: cycle(sent.items, 0).id });
  await call(one(7), invitationEndpoints.decline, { invitationId: cycle(sent.items, 1).id });

  // The member login answers last, and so is on standby.
  const invitees = [one(5), one(9), one(12), member];
  const full = await call(one(2), invitationEndpoints.sendSeveral, {
    kind: 'match',
    userIds: invitees.map(({ id }) => id),
    proposedAt: at(10, '12:00'),
  });
  for (const [place, invitee] of invitees.entries()) {
    const answer = { invitationId: cycle(full.items, place).id };
    await call(invitee, invitationEndpoints.accept, answer, invitee === member ? 'session_full' : undefined);
  }

  const proposedTimes = [at(8, '18:00'), at(9, '19:00'), at(11, '10:00')];
  const offered = await call(one(0), invitationEndpoints.sendSeveral, {
    kind: 'match',
    userIds: [member, one(1), one(3), one(4)].map(({ id }) => id),
    proposedTimes,
    note: 'Which suits you next week?',
  });
  for (const [place, invitee] of [one(1), one(3)].entries()) {
    const invitationId = cycle(offered.items, place + 1).id;
    await call(invitee, invitationEndpoints.accept, { invitationId, starts: proposedTimes.slice(place) });
  }
}

export async function seedSocial(demo: Demo) {
  const { admin, member, others, call } = demo;
  await seedConnections(demo);
  await seedInvitations(demo);
  await call(member, safetyEndpoints.block, { userId: cycle(others, 17).id });
  await call(member, inviteLinkEndpoints.create, {});
  await call(admin, inviteLinkEndpoints.create, { approves: true, days: 90 });
  await call(cycle(others, 4), safetyEndpoints.report, {
    userId: cycle(others, 11).id,
    reason: 'Joined our session three weeks running and never turned up.',
  });
}
