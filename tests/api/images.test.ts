import sharp from 'sharp';
import { expect, test } from 'vitest';

import { serverForFile } from '../support/suite';

const server = serverForFile();

const canvas = (width: number, height: number, background = 'red') =>
  sharp({ create: { width, height, channels: 3, background } });

const upload = (actor, bytes: Uint8Array, path = '/me/photo', type = 'image/jpeg') =>
  actor.send(path === '/me/photo' ? 'PUT' : 'POST', path, bytes, { 'content-type': type });

const fetchImage = (actor, url: string) => actor.send('GET', url.replace('/api', ''));
const photoUrlOf = async (actor) => (await actor.must('GET', '/me')).user.photoUrl;
const plain = () => canvas(64, 64).jpeg().toBuffer();

test('a sideways photo is stored upright, square, smaller and without its metadata', async () => {
  const ana = await server.signUp('Ana');
  // Red on the left and blue on the right, to be turned a quarter clockwise: red ends on top.
  const sideways = await canvas(1600, 1200)
    .composite([{ input: await canvas(800, 1200, 'blue').png().toBuffer(), left: 800, top: 0 }])
    .withExif({ IFD0: { Artist: 'Ana Secret' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(sideways.includes('Ana Secret')).toBe(true);

  const { body } = await upload(ana, sideways);
  expect(await photoUrlOf(ana)).toBe(body.url);
  const stored = (await fetchImage(ana, body.url)).body;
  const { width, height, exif, format } = await sharp(stored).metadata();
  expect({ width, height, exif, format }).toEqual({
    width: 512,
    height: 512,
    exif: undefined,
    format: 'jpeg',
  });
  const [red, , blue] = await sharp(stored)
    .extract({ left: 500, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red).toBeGreaterThan(200);
  expect(blue).toBeLessThan(50);
});

test('the address of a replaced or removed photo gives 404', async () => {
  const ana = await server.signUp('Ana');
  const first = (await upload(ana, await plain())).body.url;
  const second = (await upload(ana, await canvas(9, 30).webp().toBuffer(), '/me/photo', 'image/webp')).body
    .url;
  expect((await fetchImage(ana, first)).status).toBe(404);
  expect((await fetchImage(ana, second)).status).toBe(200);

  await ana.must('DELETE', '/me/photo');
  expect((await fetchImage(ana, second)).status).toBe(404);
  expect(await photoUrlOf(ana)).toBeNull();
});

test.each([
  ['text', 'not_an_image', async () => Buffer.from('not a picture')],
  ['nothing', 'not_an_image', async () => Buffer.alloc(0)],
  [
    'SVG',
    'not_an_image',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['half a file', 'not_an_image', async () => (await canvas(900, 900).png().toBuffer()).subarray(0, 2000)],
  ['over 10 MB', 'image_too_large', async () => Buffer.alloc(10 * 1024 * 1024 + 1)],
  ['over 50 megapixels', 'image_too_many_pixels', () => canvas(7100, 7100).jpeg({ quality: 1 }).toBuffer()],
])('%s is refused as %s, and the photo stays', async (_name, code, makeFile) => {
  const ana = await server.signUp('Ana');
  const { url } = (await upload(ana, await plain())).body;
  expect((await upload(ana, await makeFile())).code).toBe(code);
  expect(await photoUrlOf(ana)).toBe(url);
});

test('an image sent to a JSON route is the wrong type', async () => {
  const ana = await server.signUp('Ana');
  expect((await upload(ana, await plain(), '/clubs')).status).toBe(415);
});

test('a photo reaches fellow members, and only the admins while its owner waits to join', async () => {
  const { club, admin, members } = await server.foundClub(['Ana', 'Ben']);
  const [ana, ben] = members;
  const stranger = (await server.foundClub()).admin;
  const applicant = await server.signUp('Cleo');
  await applicant.must('POST', `/clubs/${club.id}/join`);
  const statuses = async (owner, viewers) => {
    const { url } = (await upload(owner, await plain())).body;
    return Promise.all(viewers.map(async (viewer) => (await fetchImage(viewer, url)).status));
  };

  expect(await statuses(ana, [ben, applicant, stranger, server.nobody])).toEqual([200, 404, 404, 401]);
  expect(await statuses(applicant, [admin, ben])).toEqual([200, 404]);
  await ben.must('POST', `/clubs/${club.id}/leave`);
  expect(await statuses(ana, [ben])).toEqual([404]);
});

test("only admins add a club's picture, which keeps its shape and reaches only that club", async () => {
  const { admin, members } = await server.foundClub(['Ana']);
  const wide = await canvas(2560, 1280).jpeg().toBuffer();
  expect((await upload(members[0], wide, '/images')).code).toBe('admins_only');

  const { url } = (await upload(admin, wide, '/images')).body;
  expect(await sharp((await fetchImage(members[0], url)).body).metadata()).toMatchObject({
    width: 1280,
    height: 640,
  });
  expect((await fetchImage((await server.foundClub()).admin, url)).status).toBe(404);
});

test('an upload that is repeated under its key is stored once', async () => {
  const { admin } = await server.foundClub();
  for (const [method, path] of [
    ['PUT', '/me/photo'],
    ['POST', '/images'],
  ]) {
    const headers = { 'content-type': 'image/jpeg', 'idempotency-key': path };
    const bytes = await plain();
    const [first, repeat] = await Promise.all([1, 2].map(() => admin.must(method, path, bytes, headers)));
    expect(repeat).toEqual(first);
    const other = await canvas(64, 64, 'blue').jpeg().toBuffer();
    expect((await admin.send(method, path, other, headers)).code).toBe('key_reused');
  }
});

test('an admin may add 50 pictures a day, in all their clubs together', async () => {
  const { club, admin } = await server.foundClub();
  const other = await admin.must('POST', '/clubs', { name: 'Second club', timeZone: 'UTC' });
  const bytes = await plain();
  const add = ({ id }) =>
    admin.send('POST', '/images', bytes, { 'content-type': 'image/jpeg', 'x-club-id': id });
  for (let count = 0; count < 50; count++) expect((await add(club)).status).toBe(201);

  expect((await add(other)).body.error).toMatchObject({ code: 'picture_limit', params: { max: 50 } });
  server.clock.advance({ days: 1 });
  expect((await add(other)).status).toBe(201);
});

test("a club's logo is for anyone, outlasts the sweep, and goes when it is replaced or removed", async () => {
  const { club, admin } = await server.foundClub();
  const path = `/clubs/${club.id}/logo`;
  const setLogo = async () => admin.must('PUT', path, await plain(), { 'content-type': 'image/jpeg' });
  const [first, second] = [await setLogo(), await setLogo()];
  const picture = (await upload(admin, await plain(), '/images')).body;
  const statusOf = async (url: string) => (await fetchImage(server.nobody, url)).status;
  expect(await statusOf(`/api/logos/${picture.id}`)).toBe(404);
  server.clock.advance({ days: 3 });
  await server.sweep();

  expect((await admin.must('GET', `/clubs/${club.id}`)).logoUrl).toBe(second.url);
  expect([await statusOf(first.url), await statusOf(second.url)]).toEqual([404, 200]);
  await admin.must('DELETE', path);
  expect((await admin.must('GET', `/clubs/${club.id}`)).logoUrl).toBeNull();
  expect(await statusOf(second.url)).toBe(404);
});
