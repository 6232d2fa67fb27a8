import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { dayOf, instantAt, shiftDay } from '@/lib/rules/clubTime';
import { weekWith } from '@/types/clubs';
import type { InputOf } from '@/types/endpoint';
import { clubSettingsEndpoints, courtEndpoints } from '@/types/endpoints/courts';
import { eventEndpoints } from '@/types/endpoints/events';
import { teamEndpoints } from '@/types/endpoints/teams';

import { cycle, type Demo, type DemoPerson } from './demo';
import { seedNews } from './news';

export async function seedEvents(demo: Demo) {
  const { call, club, admin, member, others, today, travelTo } = demo;
  const at = (days: number, clock: string) =>
    instantAt(shiftDay(dayOf(today, club.timeZone), days), clock, club.timeZone);
  const publish = (event: InputOf<typeof eventEndpoints.create>) => call(admin, eventEndpoints.create, event);

  async function enter({ id: eventId }: { id: string }, people: DemoPerson[]) {
    for (const person of people) await call(person, eventEndpoints.register, { eventId });
  }
  async function pair(name: string, captain: DemoPerson, partner: DemoPerson) {
    const { id: teamId } = await call(captain, teamEndpoints.create, { name, memberIds: [partner.id] });
    await call(partner, teamEndpoints.accept, { teamId });
    return { captain, teamId };
  }

  travelTo(subDays(today, 20));
  const courts = (await call(admin, courtEndpoints.list, {})).items;
  await call(admin, courtEndpoints.create, {
    name: 'Winter hall',
    surface: 'Heated sand',
    indoor: true,
    hours: [{ from: '11-01', to: '03-31', openingHours: weekWith(() => ['16:00', '22:00']) }],
  });
  await call(admin, clubSettingsEndpoints.update, {
    clubId: club.id,
    peak: { days: ['mon', 'tue', 'wed', 'thu', 'fri'], from: '18:00', to: '21:00', maxPerWeek: 6 },
  });

  const kingOfTheCourt = await publish({
    type: 'tournament',
    title: 'King of the court',
    description: 'A new partner every round. Hold the winners’ side for as long as you can.',
    place: 'All courts',
    start: at(-9, '17:00'),
    end: at(-9, '21:00'),
    capacity: 12,
  });
  await enter(kingOfTheCourt, [...others.slice(0, 9), member]);

  await pair('Sand Storm', member, cycle(others, 6));
  const rivals = [
    await pair('Block Party', cycle(others, 0), cycle(others, 1)),
    await pair('Net Gains', cycle(others, 2), cycle(others, 3)),
    await pair('Las Gaviotas', cycle(others, 4), cycle(others, 7)),
  ];

  travelTo(subDays(today, 4));
  const clinic = await publish({
    type: 'training',
    title: 'Serve and receive clinic',
    description:
      'Ninety minutes on the float serve and on passing in the wind, in a small group. Bring water.',
    place: 'Centre Court',
    feeNote: '€8, paid at the desk',
    start: at(3, '18:30'),
    end: at(3, '20:00'),
    capacity: 6,
  });
  await enter(clinic, [...others.slice(8, 11), member, ...others.slice(11, 15)]);

  const beginners = await publish({
    type: 'training',
    title: 'Early birds',
    description: 'Drills and games before work, for every level. Sign up for each week that suits you.',
    start: at(2, '08:00'),
    end: at(2, '10:00'),
    weeklyUntil: dayOf(at(2 + 7 * 11, '08:00'), club.timeZone),
    capacity: 12,
    courtIds: courts.slice(2, 4).map(({ id }) => id),
    cancelBookings: true,
  });
  await enter(beginners, others.slice(0, 7));

  const open = await publish({
    type: 'tournament',
    title: 'Sunset doubles open',
    description:
      'Pools in the morning, knockout after lunch, and the final under the lights. Every team plays at least three matches.',
    place: 'All courts',
    feeNote: '€20 a team, paella included',
    start: at(10, '09:30'),
    end: at(10, '20:00'),
    registrationDeadline: at(8, '20:00'),
    capacity: 8,
    format: 'team',
    teamSize: 2,
  });
  for (const { captain, teamId } of rivals)
    await call(captain, eventEndpoints.register, { eventId: open.id, teamId });

  const camp = await publish({
    type: 'camp',
    title: 'Three-day beach camp',
    description: 'Two sessions a day, grouped by level, with video feedback each afternoon.',
    place: 'Platja Llarga, by the lifeguard tower',
    feeNote: '€90 with lunches',
    start: at(24, '09:00'),
    end: at(26, '17:00'),
    capacity: 16,
  });
  await enter(camp, others.slice(10));

  travelTo(subHours(today, 3));
  await call(cycle(others, 8), teamEndpoints.create, { name: 'Dig Deep', memberIds: [member.id, admin.id] });
  await seedNews(demo);
}
