import type { Tables } from '../database/tables';
import type { ExportSection } from './export';

type Column = { [Table in keyof Tables]: `${Table}.${keyof Tables[Table] & string}` }[keyof Tables];

interface Fate {
  /** `erase` deletes the row, `keep` leaves the bare id in it, and `handOver` passes it on when they depart. */
  fate: 'erase' | 'keep' | 'handOver';
  /** Columns of a kept row that are set to null. */
  clears?: string[];
  /** Where the export shows these rows, or why it must not. */
  export: ExportSection | { withheld: string };
}

/** What account deletion does with every column that refers to a user. A test holds it to the catalogue. */
export const fates = {
  'sessions.userId': { fate: 'erase', export: 'signIns' },
  'idempotentReplies.userId': { fate: 'erase', export: { withheld: 'Copies of replies already received' } },
  'images.userId': { fate: 'erase', export: 'photos' },
  'notifications.userId': { fate: 'erase', export: 'notifications' },
  'sentReminders.userId': { fate: 'erase', export: 'notifications' },
  'clubs.createdBy': { fate: 'keep', export: 'memberships' },
  'memberships.userId': { fate: 'keep', clears: ['invitedBy'], export: 'memberships' },
  'memberships.invitedBy': { fate: 'keep', clears: ['invitedBy'], export: { withheld: "Others' requests" } },
  'auditEntries.actorId': { fate: 'keep', clears: ['reason'], export: 'adminActions' },

  'reservations.ownerId': { fate: 'keep', clears: ['reason', 'reasonBy'], export: 'bookings' },
  'reservations.reasonBy': { fate: 'keep', clears: ['reason', 'reasonBy'], export: 'reasonsGiven' },
  'bookingPlayers.userId': { fate: 'keep', export: 'joinedSessions' },
  'slotWatches.userId': { fate: 'erase', export: 'watchedSlots' },

  'matches.recordedBy': { fate: 'keep', export: 'matches' },
  'matchPlayers.userId': { fate: 'keep', export: 'matches' },
  'matchRatings.playerIds': { fate: 'keep', export: 'ratingChanges' },
  'matchSteps.actorId': { fate: 'keep', clears: ['reason'], export: 'matchAnswers' },

  'connections.fromId': { fate: 'erase', export: 'connections' },
  'connections.toId': { fate: 'erase', export: 'connections' },
  'memberBlocks.fromId': { fate: 'erase', export: 'blockedMembers' },
  'memberBlocks.toId': { fate: 'erase', export: { withheld: 'Private to whoever blocked them' } },
  'invitations.fromId': { fate: 'erase', export: 'invitations' },
  'invitations.toId': { fate: 'erase', export: 'invitations' },
  'inviteLinks.createdBy': { fate: 'erase', export: 'inviteLinks' },
  'reports.fromId': { fate: 'erase', export: 'reports' },
  'reports.toId': { fate: 'erase', export: { withheld: 'Private to whoever reported them' } },
  'dailySends.userId': { fate: 'erase', export: 'dailySends' },

  'teams.captainId': { fate: 'handOver', export: 'teams' },
  'teamMembers.userId': { fate: 'erase', export: 'teams' },
  'registrationPlayers.userId': { fate: 'keep', export: 'registrations' },
  'news.authorId': { fate: 'keep', export: 'news' },
} satisfies Partial<Record<Column, Fate>>;
