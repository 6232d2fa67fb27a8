import { expect, test } from 'vitest';

import { enter, publishEvent } from '../support/clubEvents';
import { told } from '../support/courtClub';
import { serverForFile } from '../support/suite';

const server = serverForFile();

test('capacity holds when twelve register at once, and when all with a place withdraw at once', async () => {
  const { admin, members } = await server.foundClub(Array.from({ length: 12 }, (_, n) => `Player ${n}`));
  const event = await publishEvent(admin, { capacity: 3 });
  const read = () => admin.must('GET', `/events/${event.id}`);

  const replies = await Promise.all(members.map((member) => enter(member, event)));
  const placed = members.filter((_, n) => replies[n].body.status === 'registered');
  expect(placed).toHaveLength(3);
  const nextInLine = (await read()).registrations.slice(3, 6);

  await Promise.all(placed.map((member) => member.must('DELETE', `/events/${event.id}/register`)));
  const after = await read();
  expect(after).toMatchObject({ registeredCount: 3, waitlistedCount: 6 });
  expect(after.registrations.slice(0, 3)).toEqual(
    nextInLine.map((entry) => ({ ...entry, status: 'registered' })),
  );
  expect((await Promise.all(members.map((member) => told(member, 'event.promoted')))).flat()).toHaveLength(3);
});
