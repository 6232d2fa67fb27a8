import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { emptyStorage, launch } from './support/program';

const GIGABYTE = 2 ** 30;

/** Announces a huge body and sends none of it, so only a refusal that does not wait for it can answer. */
async function statusOfHugeBody({ origin, token }, method: string, path: string, type: string) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': type, 'content-length': GIGABYTE };
  const sending = request(`${origin}/api${path}`, { method, headers });
  sending.flushHeaders();
  const [{ statusCode }] = await once(sending, 'response');
  sending.on('error', () => {}).destroy();
  return statusCode;
}

test('with its heap capped at 128 MB, the server refuses past each limit and carries on', async () => {
  const server = await launch({
    ...(await emptyStorage('postgres')),
    NODE_OPTIONS: '--max-old-space-size=128',
  });
  const { club, admin } = await server.foundClub([], { courts: 100 });
  const tooManyPixels = await sharp({
    create: { width: 7100, height: 7100, channels: 3, background: 'white' },
  })
    .jpeg({ quality: 1 })
    .toBuffer();

  expect(await statusOfHugeBody(admin, 'POST', '/news', 'application/json')).toBe(413);
  expect(await statusOfHugeBody(admin, 'PUT', '/me/photo', 'image/jpeg')).toBe(413);
  const photo = await admin.send('PUT', '/me/photo', tooManyPixels, { 'content-type': 'image/jpeg' });
  expect(photo.code).toBe('image_too_many_pixels');
  expect((await admin.send('POST', '/news', { title: 'News', body: 'x'.repeat(90_000) })).status).toBe(422);
  expect((await admin.send('GET', '/news?limit=1000000')).status).toBe(422);
  expect((await admin.send('POST', '/courts', { name: 'One more' })).status).toBe(422);
  const live = await admin.listen(club.id);
  live.socket.send('x'.repeat(5000));
  expect(await live.closed).toBe(1009);

  expect((await admin.must('GET', '/me')).user.photoUrl).toBeNull();
});

test('eight of the costliest pictures at once keep the server under a gigabyte', async () => {
  const server = await launch(await emptyStorage());
  const ana = await server.signUp('Ana');
  const huge = () => sharp({ create: { width: 7000, height: 7000, channels: 4, background: 'tan' } });
  const pictures = [
    await huge().jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer(),
    await huge().toColourspace('rgb16').png({ progressive: true, compressionLevel: 1 }).toBuffer(),
  ];

  const uploads = Array.from({ length: 8 }, (_, index) =>
    ana.must('PUT', '/me/photo', pictures[index % 2], { 'content-type': 'application/octet-stream' }),
  );
  await Promise.all(uploads);

  const [, peakKilobytes] = /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'));
  expect(Number(peakKilobytes) * 1024).toBeLessThan(GIGABYTE);
});
