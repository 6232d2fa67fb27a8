import { berlinTime } from './courtClub';

export const ask = (from, to) => from.must('POST', '/connections', { userId: to.id });

export async function connect(one, other) {
  await ask(one, other);
  await ask(other, one);
}

/** A doubles match tomorrow at 18:00, with no court yet. */
export const propose = (from, to, more = {}) =>
  from.must('POST', '/invitations', { kind: 'match', userId: to.id, proposedAt: berlinTime(18), ...more });

export const inviteTo = (session, from, to) =>
  from.must('POST', '/invitations', { kind: 'session', userId: to.id, bookingId: session.id });

export const accept = (member, invitation) => member.send('POST', `/invitations/${invitation.id}/accept`);

export const statusOf = async (member, invitation) =>
  (await member.must('GET', `/invitations/${invitation.id}`)).status;
