import { expect } from 'vitest';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const BOOKINGS_A_DAY = 2;

export const PLAYERS = ['Ana', 'Ben', 'Cleo', 'Dario'];

/** The settings of a club where every whole hour of the coming year can be booked. */
export const ALWAYS_OPEN = {
  courts: PLAYERS.length,
  timeZone: 'UTC',
  slotMinutes: 60,
  minSlots: 1,
  bookAheadDays: 365,
  openingHours: Object.fromEntries(
    ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'].map((day) => [day, ['00:00', '24:00']]),
  ),
};

/** The nth of a run of hours, from two days ahead, that one member may all book. */
export function nthHour(n: number, court) {
  const day = Math.floor(Date.now() / DAY) + 2 + Math.floor(n / BOOKINGS_A_DAY);
  const start = day * DAY + (n % BOOKINGS_A_DAY) * HOUR;
  return {
    courtId: court.id,
    start: new Date(start).toISOString(),
    end: new Date(start + HOUR).toISOString(),
  };
}

export const singles = (winner, loser) => ({
  format: 'singles',
  teamA: [winner.id],
  teamB: [loser.id],
  sets: [{ a: 21, b: 15 }],
  allowDuplicate: true,
});

export async function confirmedMatches(person) {
  const items: any[] = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await person.must(
      'GET',
      `/matches?status=confirmed&limit=200${cursor && `&cursor=${encodeURIComponent(cursor)}`}`,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

/** Members who keep booking and confirming, with a record of what the server acknowledged. */
export function busyClub({ members, courts }) {
  const acknowledged = { bookings: [] as any[], confirmations: [] as any[] };
  const bookingsTried = members.map(() => 0);
  const count = () => acknowledged.bookings.length + acknowledged.confirmations.length;

  /** One booking and one confirmed match by the member at `index`. Throws at the first failure. */
  async function playRound(server, index: number) {
    const [member, opponent] = [index, (index + 1) % members.length].map((at) => server.as(members[at]));
    const hour = nthHour(bookingsTried[index]++, courts[index]);
    acknowledged.bookings.push(await member.must('POST', '/bookings', hour));
    const match = await member.must('POST', '/matches', singles(member, opponent));
    acknowledged.confirmations.push(await opponent.must('POST', `/matches/${match.id}/confirm`));
  }

  async function expectNothingLost(server) {
    const reader = server.as(members[0]);
    for (const { id, start, courtId } of acknowledged.bookings) {
      expect(await reader.must('GET', `/bookings/${id}`)).toMatchObject({
        status: 'confirmed',
        start,
        courtId,
      });
    }
    const confirmed = await confirmedMatches(reader);
    for (const { id, ratingDeltas } of acknowledged.confirmations) {
      expect(confirmed.find((match) => match.id === id)?.ratingDeltas).toEqual(ratingDeltas);
    }
    await expectLedgerAddsUp(server);
  }

  async function expectLedgerAddsUp(server) {
    const reader = server.as(members[0]);
    const confirmed = await confirmedMatches(reader);
    const { ranked, provisional } = await reader.must('GET', '/ranking');
    for (const { id } of members) {
      const played = confirmed.filter(({ ratingDeltas }) => id in ratingDeltas);
      expect([...ranked, ...provisional].find(({ user }) => user.id === id)).toMatchObject({
        rating: played.reduce((rating, { ratingDeltas }) => rating + ratingDeltas[id], 1000),
        ratedMatches: played.length,
        wins: played.filter(({ teamA }) => teamA.includes(id)).length,
      });
    }
  }

  return { count, playRound, expectNothingLost, expectLedgerAddsUp };
}
