import type { NoticeKinds } from './kind';

export const socialNotices = {
  'connection.requested': { toggle: 'social' },
  'connection.accepted': { toggle: 'social' },
  // userId, the reported member.
  'member.reported': { toggle: 'club', screen: () => '/admin/reports' },
  // invitationId, actorId and start; bookingId too once there is a court.
  'invitation.received': { toggle: 'social', urgent: true },
  'invitation.accepted': { toggle: 'social' },
  'invitation.declined': { toggle: 'social' },
  'invitation.withdrawn': { toggle: 'social' },
  'invitation.courtBooked': { toggle: 'social' },
} satisfies NoticeKinds;
