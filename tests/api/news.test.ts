import sharp from 'sharp';
import { expect, test } from 'vitest';

import { told } from '../support/courtClub';
import { serverForFile } from '../support/suite';

const server = serverForFile();
const story = { title: 'New nets', body: 'Up on Friday.' };

async function uploadPicture(admin) {
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'orange' } })
    .png()
    .toBuffer();
  return (await admin.must('POST', '/images', png, { 'content-type': 'image/png' })).id;
}
const pictureStatus = async (member, id) => (await member.send('GET', `/images/${id}`)).status;

test('a post tells the members once, and the feed is newest first', async () => {
  const { admin, members } = await server.foundClub(['Ana']);
  const [ana] = members;
  const post = await admin.must('POST', '/news', story);
  await admin.must('PATCH', `/news/${post.id}`, { title: 'Newer nets' });
  expect(await told(ana, 'news.published')).toMatchObject([{ params: { newsId: post.id } }]);
  expect(await told(admin, 'news.published')).toEqual([]);

  await admin.must('POST', '/news', { ...story, title: 'Party' });
  expect((await ana.must('GET', '/news')).items).toMatchObject([
    { title: 'Party' },
    { title: 'Newer nets', body: story.body, imageUrl: null, author: { id: admin.id } },
  ]);
  expect((await ana.send('POST', '/news', story)).status).toBe(403);
  expect((await ana.send('DELETE', `/news/${post.id}`)).status).toBe(403);
});

test('a picture goes when it is replaced, and with its post', async () => {
  const { admin } = await server.foundClub();
  const [first, second] = [await uploadPicture(admin), await uploadPicture(admin)];
  const post = await admin.must('POST', '/news', { ...story, imageId: first });
  expect((await admin.must('PATCH', `/news/${post.id}`, { body: 'Up now.' })).imageUrl).toBe(
    `/api/images/${first}`,
  );

  await admin.must('PATCH', `/news/${post.id}`, { imageId: second });
  expect([await pictureStatus(admin, first), await pictureStatus(admin, second)]).toEqual([404, 200]);
  await admin.must('DELETE', `/news/${post.id}`);
  expect(await pictureStatus(admin, second)).toBe(404);
  expect((await admin.send('GET', `/news/${post.id}`)).status).toBe(404);
});

test("another post's or another club's picture is refused", async () => {
  const [{ admin }, other] = [await server.foundClub(), await server.foundClub()];
  const used = await admin.must('POST', '/news', { ...story, imageId: await uploadPicture(admin) });
  for (const imageId of [used.imageId, await uploadPicture(other.admin)]) {
    expect((await admin.send('POST', '/news', { ...story, imageId })).code).toBe('news_picture_gone');
  }
});

test('a picture that never got its post is deleted after a day', async () => {
  const { admin } = await server.foundClub();
  const used = await admin.must('POST', '/news', { ...story, imageId: await uploadPicture(admin) });
  const spare = await uploadPicture(admin);
  server.clock.advance({ hours: 25 });
  await server.sweep();
  expect([await pictureStatus(admin, used.imageId), await pictureStatus(admin, spare)]).toEqual([200, 404]);
});

test('urgent news is pinned for three days, and a post that becomes urgent is told again in one row', async () => {
  const { admin, members } = await server.foundClub(['Ana']);
  const [ana] = members;
  const pinned = async () => (await ana.must('GET', '/news?pinned=true')).items.map(({ id }) => id);
  const post = await admin.must('POST', '/news', story);
  await ana.must('POST', '/notifications/read');
  expect(await pinned()).toEqual([]);

  await admin.must('PATCH', `/news/${post.id}`, { urgent: true });
  await admin.must('PATCH', `/news/${post.id}`, { body: 'Up now.' });
  expect(await pinned()).toEqual([post.id]);
  expect(await told(ana, 'news.published')).toMatchObject([{ readAt: null, params: { urgent: true } }]);

  server.clock.advance({ days: 3 });
  expect(await pinned()).toEqual([]);
  await admin.must('DELETE', `/news/${post.id}`);
  expect(await told(ana, 'news.published')).toEqual([]);
});
