import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';

import { dayOf, instantAt, shiftDay } from '@/lib/rules/clubTime';
import { lineupOf, usualSet } from '@/lib/rules/matchResult';
import { sidesOf } from '@/lib/rules/rating';
import { repeatableRandom } from '@/lib/rules/repeatableRandom';
import { departureEndpoints } from '@/types/endpoints/departure';
import { matchEndpoints } from '@/types/endpoints/matches';
import { rotationEndpoints } from '@/types/endpoints/rotations';
import type { SetScore } from '@/types/matches';
import type { Rotation } from '@/types/rotations';

import { cycle, type Demo, type DemoPerson } from './demo';

const SEASON_DAYS = 130;

function playSets(chanceForA: number, random: () => number) {
  const sets: SetScore[] = [];
  const won = { a: 0, b: 0 };
  while (won.a < 2 && won.b < 2) {
    const target = sets.length === 2 ? 15 : 21;
    const losing = target - Math.floor(random() * 9);
    const winning = Math.max(target, losing + 2);
    const winner = random() < chanceForA ? 'a' : 'b';
    sets.push({ a: losing, b: losing, [winner]: winning });
    won[winner] += 1;
  }
  return sets;
}

/** The first player records the result. */
function record({ call }: Demo, players: DemoPerson[], sets: SetScore[]) {
  const lineup = lineupOf(players.map((player) => player.id));
  const format = players.length === 2 ? 'singles' : 'doubles';
  return call(cycle(players, 0), matchEndpoints.record, { format, ...lineup, sets });
}

async function playSeason(demo: Demo) {
  const { club, admin, member, others, today, travelTo, call } = demo;
  const random = repeatableRandom(2115);
  // Strongest first. The last three members are newcomers, who stay provisional.
  const regulars = [...others.slice(0, 2), admin, ...others.slice(2, 6), member, ...others.slice(6, -3)];
  const newcomers = others.slice(-3, -1);

  for (let daysAgo = SEASON_DAYS; daysAgo > 2; daysAgo--) {
    const guests = daysAgo < 12 && daysAgo % 3 === 0 ? newcomers : [];
    const players = regulars
      .map((player) => ({ player, draw: random() * (player === member ? 0.8 : 1) }))
      .sort((one, other) => one.draw - other.draw)
      .map(({ player }) => player)
      .flatMap((player, index) => [player, ...guests.slice(index, index + 1)])
      .slice(0, daysAgo % 10 === 0 ? 2 : 4);
    const placeOf = (player: DemoPerson) => [...regulars, ...newcomers].indexOf(player);
    const { A, B } = sidesOf(players.map(placeOf));
    const advantage = B.reduce((sum, place) => sum + place) - A.reduce((sum, place) => sum + place);

    const day = shiftDay(dayOf(today, club.timeZone), -daysAgo);
    const finished = addMinutes(instantAt(day, '18:00', club.timeZone), Math.floor(random() * 200));
    travelTo(finished);
    const match = await record(demo, players, playSets(1 / (1 + Math.exp(-advantage / 7)), random));
    travelTo(addMinutes(finished, 12));
    await call(cycle(players, players.length - 1), matchEndpoints.confirm, { matchId: match.id });
  }
}

/** The first player starts it and enters its games, twenty minutes apart. */
async function playRotation(
  demo: Demo,
  start: Date,
  players: DemoPerson[],
  plan: { guests?: string[]; courts?: number; games: number },
) {
  const { travelTo, call } = demo;
  const scorer = cycle(players, 0);
  const random = repeatableRandom(1521);
  travelTo(start);
  const { id: rotationId, games }: Rotation = await call(scorer, rotationEndpoints.start, {
    ...plan,
    players: players.map(({ id }) => id),
  });
  for (const { id: gameId, round } of games.slice(0, plan.games)) {
    travelTo(addMinutes(start, round * 20));
    const set = usualSet(random() < 0.5 ? 'A' : 'B', 21, 11 + Math.floor(random() * 10));
    await call(scorer, rotationEndpoints.enterScore, { rotationId, gameId, sets: [set] });
  }
}

/** A season of results, a former member's last match, then a dispute, results that wait for an answer, and three rotations, one still under way. */
export async function seedMatches(demo: Demo) {
  const { admin, member, others, today, travelTo, call } = demo;
  const other = (index: number) => cycle(others, index);
  const score = (...sets: [number, number][]) => sets.map(([a, b]) => ({ a, b }));
  await playSeason(demo);

  travelTo(subHours(today, 50));
  const farewell = await record(demo, [demo.leaver, member], score([18, 21], [16, 21]));
  await call(member, matchEndpoints.confirm, { matchId: farewell.id });
  await call(demo.leaver, departureEndpoints.deleteAccount, {});

  await playRotation(demo, subHours(today, 50), [other(3), other(4), other(6), other(8), admin], {
    games: 5,
  });

  travelTo(subHours(today, 30));
  const disputed = await record(demo, [other(4), other(9), other(6), other(7)], score([21, 17], [21, 19]));
  travelTo(subHours(today, 28));
  await call(other(6), matchEndpoints.dispute, {
    matchId: disputed.id,
    reason: 'We took the second set 21–19, and the lights went off before a third.',
  });

  await playRotation(demo, subHours(today, 25), [other(0), member, other(2), other(3), other(5)], {
    games: 5,
  });

  travelTo(subHours(today, 22));
  await record(demo, [member, other(8), other(5), other(10)], score([21, 14], [21, 18]));
  travelTo(subHours(today, 20));
  await record(demo, [other(7), member], score([21, 16], [22, 20]));
  travelTo(subHours(today, 2));
  await record(demo, [other(1), other(11), member, other(6)], score([21, 19], [17, 21], [12, 15]));

  const evening = [member, admin, ...others.slice(0, 6)];
  await playRotation(demo, subHours(today, 1), evening, { guests: ['Tom'], courts: 2, games: 4 });
}
