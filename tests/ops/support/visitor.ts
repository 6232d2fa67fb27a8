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
  const codeFor = (address) => /\b\d{6}\b/.exec(mail.taken.findLast(({ to }) => to === address).text)[0];

  await nobody.must('POST', '/auth/signup', { email, password: PASSWORD, displayName: 'Visitor' });
  const { token, user } = await nobody.must('POST', '/auth/login', { email, password: PASSWORD });
  const visitor = clientFor(token);
  await nobody.must('POST', '/auth/code', { email });
  await visitor.must('POST', '/me/email-proof', { code: codeFor(email) });
  await visitor.must('POST', '/me/email', { email: nextEmail, password: PASSWORD });
  await visitor.must('POST', '/me/email', { email: nextEmail, code: codeFor(nextEmail) });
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
