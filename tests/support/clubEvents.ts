/** Saturday 6 March 2027, 10:00 in Berlin: five days after `NOW`. */
export const EVENT_START = '2027-03-06T09:00:00.000Z';

export const eventFields = (fields = {}) => ({
  type: 'tournament',
  title: 'Spring open',
  start: EVENT_START,
  end: '2027-03-06T15:00:00.000Z',
  capacity: 2,
  ...fields,
});

export const publishEvent = (admin, fields = {}) => admin.must('POST', '/events', eventFields(fields));

export const enter = (member, event, team?) =>
  member.send('POST', `/events/${event.id}/register`, team && { teamId: team.id });

export const standingOf = async (member, event) =>
  (await member.must('GET', `/events/${event.id}`)).myRegistration?.status ?? null;

/** A team whose mates have all accepted, in this order. */
export async function formTeam(name, captain, ...mates) {
  const team = await captain.must('POST', '/teams', { name, memberIds: mates.map(({ id }) => id) });
  for (const mate of mates) await mate.must('POST', `/teams/${team.id}/accept`);
  return team;
}
