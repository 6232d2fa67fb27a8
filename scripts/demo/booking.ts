import { DAILY_LIMIT } from '@/lib/rules/booking';
import { weeksLater } from '@/lib/rules/bookingSeries';
import { dayOf, instantAt, shiftDay } from '@/lib/rules/clubTime';
import { overlaps } from '@/lib/rules/ranges';
import type { CourtTime, SessionChanges } from '@/types/bookings';
import { blockEndpoints } from '@/types/endpoints/blocks';
import { bookingEndpoints, watchEndpoints } from '@/types/endpoints/bookings';
import { courtEndpoints } from '@/types/endpoints/courts';

import { cycle, type Demo, type DemoPerson } from './demo';

const COURTS = [
  { name: 'Centre Court', surface: 'Quartz sand' },
  { name: 'Dunes', surface: 'Beach sand' },
  { name: 'Lighthouse', surface: 'Beach sand' },
  { name: 'Palms', surface: 'Quartz sand' },
];
const DAYS_BACK = 21;
const DAYS_AHEAD = 10;
const SEASON_WEEKS = 9;
/** Evenings come up most often. */
const START_HOURS = [18, 10, 19, 16, 20, 9, 17, 12, 19, 8, 14, 18, 11, 20, 15];

interface Plan {
  day: number;
  court: number;
  hours: [from: number, to: number];
  owner: DemoPerson;
  /** Makes it an open session. */
  places?: number;
  players?: DemoPerson[];
  session?: SessionChanges;
  /** Is told if it frees up. */
  watcher?: DemoPerson;
}

/** The bookings that make sure that the member login has something on every screen. */
function storyOf({ member, admin, others }: Demo): Plan[] {
  const some = (from: number, count: number) => others.slice(from, from + count);
  const one = (index: number) => cycle(others, index);
  return [
    { day: -13, court: 1, hours: [18, 20], owner: member },
    { day: -6, court: 0, hours: [19, 21], owner: one(7), places: 3, players: [member, ...some(8, 2)] },
    { day: -1, court: 2, hours: [18, 20], owner: member, places: 3, players: some(6, 3) },
    {
      day: 0,
      court: 1,
      hours: [20, 22],
      owner: one(0),
      places: 3,
      players: some(1, 2),
      session: { level: 'advanced', note: 'Fast games to 21. We have the balls.' },
    },
    { day: 0, court: 0, hours: [19, 21], owner: member, places: 3, players: some(6, 2) },
    {
      day: 1,
      court: 2,
      hours: [18, 20],
      owner: one(3),
      places: 3,
      players: [...some(4, 2), admin],
      watcher: member,
    },
    {
      day: 2,
      court: 0,
      hours: [18, 20],
      owner: one(8),
      places: 3,
      players: [member],
      session: { level: 'intermediate', note: 'Easy-going doubles, drinks afterwards.' },
    },
    { day: 2, court: 2, hours: [10, 11], owner: admin },
    { day: 4, court: 1, hours: [10, 12], owner: member, session: { guests: ['Nina', 'Tom'] } },
  ];
}

function crowdOn(day: number, { others }: Demo): Plan[] {
  const count = day < 0 ? 3 : Math.max(4, 20 - 2 * day);
  return Array.from({ length: count }, (_, index) => {
    const turn = (day + DAYS_BACK) * 7 + index;
    const from = cycle(START_HOURS, turn);
    const isOpen = turn % 5 === 0;
    return {
      day,
      court: turn,
      hours: [from, from + (turn % 3 === 0 ? 1 : 2)],
      owner: cycle(others, turn),
      places: isOpen ? 3 : undefined,
      players: isOpen ? [1, 2, 3].slice(0, 1 + (turn % 3)).map((next) => cycle(others, turn + next)) : [],
    };
  });
}

export async function seedBooking(demo: Demo) {
  const { admin, call, club, today } = demo;
  const dateOf = (day: number) => shiftDay(dayOf(today, club.timeZone), day);
  const at = (day: number, hour: number) =>
    instantAt(dateOf(day), `${hour}:00`.padStart(5, '0'), club.timeZone);

  demo.travelTo(at(-DAYS_BACK - 2, 9));
  const courtIds: string[] = [];
  for (const court of COURTS) courtIds.push((await call(admin, courtEndpoints.create, court)).id);
  const timeOf = ({ day, court, hours }: Omit<Plan, 'owner'>): CourtTime => ({
    courtId: cycle(courtIds, court),
    start: at(day, hours[0]),
    end: at(day, hours[1]),
  });

  demo.travelTo(at(-2, 9));
  const training = timeOf({ day: 0, court: 3, hours: [16, 18] });
  await call(admin, blockEndpoints.create, {
    ...training,
    weeklyUntil: dateOf(70),
    reason: 'Junior training',
  });
  await call(admin, blockEndpoints.create, {
    ...timeOf({ day: 1, court: 1, hours: [8, 11] }),
    reason: 'Fresh sand',
  });
  await call(admin, blockEndpoints.create, {
    weather: true,
    start: at(7, 8),
    end: at(7, 13),
    reason: 'Storm',
  });

  const taken: (CourtTime & { owner?: DemoPerson; day?: number })[] = (
    await call(admin, blockEndpoints.list, {})
  ).items;
  // The admin gives two members a court for the season. The second series is the member login's own.
  const [captain, regulars] = [cycle(demo.others, 11), demo.others.slice(6, 10)];
  for (const series of [
    { day: 3, court: 2, hours: [19, 21], owner: captain, players: [demo.member, ...regulars.slice(2)] },
    { day: 5, court: 0, hours: [18, 20], owner: demo.member, players: regulars },
  ] satisfies Plan[]) {
    const time = timeOf(series);
    demo.travelTo(at(-1, 9));
    await call(admin, bookingEndpoints.create, {
      ...time,
      ownerId: series.owner.id,
      weeklyUntil: dateOf(series.day + 7 * SEASON_WEEKS),
      regulars: series.players.map(({ id }) => id),
      opensDayBefore: true,
    });
    for (const weeks of [0, 1])
      taken.push({
        ...weeksLater(time, weeks, club.timeZone),
        owner: series.owner,
        day: series.day + 7 * weeks,
      });
  }

  const days = Array.from({ length: DAYS_BACK + DAYS_AHEAD + 1 }, (_, index) => index - DAYS_BACK);
  for (const plan of [...storyOf(demo), ...days.flatMap((day) => crowdOn(day, demo))]) {
    const { day, owner, places, players = [], session } = plan;
    const time = timeOf(plan);
    const clashes = taken.some(
      (other) => (other.courtId === time.courtId || other.owner === owner) && overlaps(other, time),
    );
    if (clashes || taken.filter((other) => other.owner === owner && other.day === day).length >= DAILY_LIMIT)
      continue;
    taken.push({ ...time, owner, day });

    demo.travelTo(at(Math.min(day, 0) - 1, 12));
    const { id } = await call(owner, bookingEndpoints.create, {
      ...time,
      ...session,
      isOpenSession: Boolean(places),
      playersNeeded: places,
    });
    for (const player of players) await call(player, bookingEndpoints.join, { bookingId: id });
    if (plan.watcher) await call(plan.watcher, watchEndpoints.add, time);
  }
}
