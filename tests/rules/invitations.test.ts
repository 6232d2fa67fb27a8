import fc from 'fast-check';
import { expect, test } from 'vitest';

import { byOccasion, clashWith } from '@/lib/rules/invitations';

const at = (hour: number) => new Date(Date.UTC(2027, 2, 2, hour)).toISOString();
const invitation: any = { id: 'i', bookingId: 'b', start: at(10), end: at(12) };

test.each([
  ['an overlapping booking', { id: 'x', start: at(11), end: at(13) }, true],
  ['a booking that ends at the start', { id: 'x', start: at(9), end: at(10) }, false],
  ['an agreed match with no court', { id: 'x', start: at(10), end: at(10) }, true],
  ['the very booking of the invitation', { id: 'b', start: at(10), end: at(12) }, false],
])('%s clashes: %j %s', (_, entry: any, clashes) => {
  expect(clashWith(invitation, [entry]) !== undefined).toBe(clashes);
});

test('grouping shows each invitee of a game once, with their newest invitation', () => {
  const sent = fc.array(fc.record({ hour: fc.nat(2), invitee: fc.nat(3) }));
  fc.assert(
    fc.property(sent, fc.boolean(), (plans, newestFirst) => {
      const all: any[] = plans.map(({ hour, invitee }, index) => ({
        id: index,
        from: { id: 'me' },
        to: { id: invitee },
        agreedMatchId: at(hour),
        start: at(hour),
        createdAt: at(index),
      }));
      const newest = new Map(all.map(({ id, start, to }) => [`${start} ${to.id}`, id]));
      const shown = byOccasion(newestFirst ? all.reverse() : all).flatMap(({ invitations }) => invitations);
      expect(shown.map(({ id }) => id).sort()).toEqual([...newest.values()].sort());
    }),
    { seed: 5 },
  );
});
