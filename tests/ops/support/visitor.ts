import { setTimeout as sleep } from 'node:timers/promises';

import { digestOf } from '@/server/lib/features/roster/addressDigest';
import { seal } from '@/server/lib/platform/access/seals';
import { newEmail, PASSWORD } from '../../support/client';

/**
 * One person's way through the writes that need a password, a code, a mailed link or a club of their own.
 * `clientFor(token)` calls the servers. A repeat after a lost reply may be refused, which ends the visit.
 */
export async function visit({ clientFor, mail, push, settings }) {
  const nobody = clientFor();
  const [email, nextEmail, friend] = [newEmail(), newEmail(), newEmail()];

  /** A slow mail leaves after the reply, and is lost if its server dies. So the visitor asks again. */
  async function codeFrom(client, path, request) {
    for (; ; await sleep(200)) {
      const letter = mail.taken.findLast(({ to }) => to === request.email);
      if (letter) return /\b\d{6}\b/.exec(letter.text)[0];
      await client.must('POST', path, request);
    }
  }

  await nobody.must('POST', '/auth/signup', { email, password: PASSWORD, displayName: 'Visitor' });
  const { token, user } = await nobody.must('POST', '/auth/login', { email, password: PASSWORD });
  const visitor = clientFor(token);
  await visitor.must('POST', '/me/email-proof', { code: await codeFrom(nobody, '/auth/code', { email }) });
  const code = await codeFrom(visitor, '/me/email', { email: nextEmail, password: PASSWORD });
  await visitor.must('POST', '/me/email', { email: nextEmail, code });
  await visitor.must('PUT', '/me/password', { currentPassword: PASSWORD, password: `${PASSWORD} again` });
  await visitor.must('POST', '/devices', push.deviceOf(user));
  await visitor.must('DELETE', '/devices');
  await nobody.must('POST', `/unsubscribe/${seal(settings, 'unsubscribe', user.id)}`);

  const club = await visitor.must('POST', '/clubs', { name: 'Visitors', timeZone: 'UTC' });
  async function listFriend() {
    await visitor.must('POST', '/roster', { rows: [{ name: 'Friend', email: friend }] });
    const [entry] = (await visitor.must('GET', '/roster')).items;
    return `/roster-links/${seal(settings, 'roster welcome', entry.id)}`;
  }
  const guest = clientFor((await nobody.must('POST', `${await listFriend()}/accept`, {})).token);
  await guest.must('POST', `/clubs/${club.id}/leave`);
  await guest.must('POST', `${await listFriend()}/join`);
  await nobody.must('POST', `/roster-refusals/${seal(settings, 'roster refusal', `en${digestOf(friend)}`)}`);
  await guest.must('DELETE', '/me');
  await visitor.must('DELETE', `/clubs/${club.id}`);
  await visitor.must('POST', '/auth/logout');
}
