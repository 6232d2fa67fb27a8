import { berlinTime, idsOf } from './courtClub';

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

/** The same for several at once. Gives the match's id and the invitations, in order. */
export async function proposeTo(from, invitees, more = {}) {
  const when = 'proposedTimes' in more || 'bookingId' in more ? {} : { proposedAt: berlinTime(18) };
  const batch = { kind: 'match', userIds: idsOf(invitees), ...when, ...more };
  const { items } = await from.must('POST', '/invitations/batch', batch);
  return { id: items[0].agreedMatchId, invitations: items };
}

/** A doubles match tomorrow at 18:00 that all of these have accepted. */
export async function agree(from, invitees, more = {}) {
  const match = await proposeTo(from, invitees, more);
  for (const [place, invitee] of invitees.entries())
    await invitee.must('POST', `/invitations/${match.invitations[place].id}/accept`);
  return match;
}

export const accept = (member, invitation, starts?: string[]) =>
  member.send('POST', `/invitations/${invitation.id}/accept`, starts && { starts });

export const statusOf = async (member, invitation) =>
  (await member.must('GET', `/invitations/${invitation.id}`)).status;
