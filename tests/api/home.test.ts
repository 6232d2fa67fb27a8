import { expect, test } from 'vitest';

import { book, on } from '../support/courtClub';
import { serverForFile } from '../support/suite';

const server = serverForFile();

test("Home's replies are those of its reads, in the club that was asked for", async () => {
  const { club, courts, members } = await server.foundClub(['Ana'], { courts: 1 });
  const [ana] = members;
  const booking = await book(ana, on(courts[0], 10));
  const other = await ana.must('POST', '/clubs', { name: 'Playa Norte', timeZone: 'Europe/Madrid' });
  const read = (path: string, clubId: string) => ana.must('GET', path, undefined, { 'x-club-id': clubId });

  const { replies } = await read('/home', club.id);

  expect(Object.keys(replies)).toHaveLength(16);
  for (const [address, text] of Object.entries<string>(replies))
    expect(JSON.parse(text), address).toEqual(await read(address, club.id));
  expect(replies['/schedule?when=upcoming']).toContain(booking.id);
  expect(JSON.stringify(await read('/home', other.id))).not.toContain(club.id);
});
