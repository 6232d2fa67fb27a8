import type { NoticeKinds } from './kind';

export const eventNotices = {
  // eventId and start; teamId too for a team's entry.
  'event.reminder': { toggle: 'events' },
  'event.changed': { toggle: 'events' },
  'event.cancelled': { toggle: 'events', urgent: true },
  'event.promoted': { toggle: 'events', urgent: true },
  'event.teamRegistered': { toggle: 'events' },
  'event.teamWithdrawn': { toggle: 'events', urgent: true },
  // teamId, and actorId when someone acted.
  'team.invited': { toggle: 'social', screen: () => '/invitations' },
  'team.joined': { toggle: 'social' },
  'team.removed': { toggle: 'social', screen: () => '/teams' },
  'team.captained': { toggle: 'social' },
} satisfies NoticeKinds;
