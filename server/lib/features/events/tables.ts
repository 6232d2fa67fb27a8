import type { Generated } from 'kysely';

import type { EventFormat, EventStatus, EventType, RegistrationStatus } from '@/types/events';

import type { Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    events: {
      id: Generated<string>;
      clubId: string;
      type: EventType;
      title: string;
      description: string;
      place: string;
      feeNote: string;
      startsAt: Instant;
      endsAt: Instant;
      capacity: number;
      format: EventFormat;
      teamSize: number | null;
      registrationDeadline: Instant;
      status: Generated<EventStatus>;
      /** Shared by the dates of a weekly event. */
      seriesId: string | null;
      createdAt: Instant;
    };
    /** One entry in an event: a player, or a team. */
    registrations: {
      id: Generated<string>;
      /** The order of the waitlist. */
      seq: Generated<number>;
      eventId: string;
      teamId: string | null;
      status: RegistrationStatus;
      createdAt: Instant;
      /** When the entry got its place, at once or from the waitlist. */
      registeredAt: Instant | null;
      promoted: Generated<boolean>;
    };
    /** Who plays for an entry: one row for a player's own, the line-up for a team's. */
    registrationPlayers: {
      registrationId: string;
      userId: string;
    };
  }
}
