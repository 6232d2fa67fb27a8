import type { Generated } from 'kysely';

import type { AuditAction } from '@/types/audit';
import type { MembershipStatus, OpeningHours, Role } from '@/types/clubs';
import type { NotificationType } from '@/types/notifications';
import type { References } from '@/types/references';

import type { Instant, Json } from './columns';

export interface ClubTables {
  clubs: {
    id: Generated<string>;
    name: string;
    searchName: string;
    timeZone: string;
    description: string;
    address: string;
    rules: string;
    slotMinutes: 30 | 60;
    minSlots: number;
    maxSlots: number;
    cancelCutoffHours: number;
    bookAheadDays: number;
    openingHours: Json<OpeningHours>;
    createdBy: string;
    createdAt: Instant;
  };
  memberships: {
    clubId: string;
    userId: string;
    role: Generated<Role>;
    status: MembershipStatus;
    rating: Generated<number>;
    ratedMatches: Generated<number>;
    wins: Generated<number>;
    losses: Generated<number>;
    lastChange: Generated<number>;
    lastRatedAt: Instant | null;
    invitedBy: string | null;
    /** An admin rejected or removed them, and none has approved them since. */
    turnedAway: Generated<boolean>;
    joinedAt: Instant | null;
  };
  /** A profile photo has a user and no club; a news picture has a club and no user. */
  images: {
    id: Generated<string>;
    userId: string | null;
    clubId: string | null;
    bytes: Uint8Array;
    createdAt: Instant;
  };
  notifications: {
    id: string;
    seq: Generated<number>;
    userId: string;
    clubId: string;
    type: NotificationType;
    params: Json<References>;
    readAt: Instant | null;
    createdAt: Instant;
  };
  auditEntries: {
    id: Generated<string>;
    seq: Generated<number>;
    clubId: string;
    actorId: string;
    action: AuditAction;
    params: Json<References>;
    reason: string | null;
    createdAt: Instant;
  };
}
