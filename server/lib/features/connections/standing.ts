import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import type { ConnectionStatus } from '@/types/connections';

import type { MemberReading, Moment } from '../../platform/context';
import { involves } from '../relations';

const DECLINE_HIDDEN_HOURS = 7 * 24;

/** A request that was declined at or before this instant is over for its sender too. */
export const declinesLapsedBy = ({ now }: Moment) => subHours(now, DECLINE_HIDDEN_HOURS).toISOString();

/** Subquery of how the caller stands with others, as the caller may know it. */
export function standingsOf(reading: MemberReading) {
  const { club, userId } = reading;
  return sql<{ otherId: string; standing: ConnectionStatus }>`(
    select
      case when from_id = ${userId} then to_id else from_id end as other_id,
      case when status = 'connected' then 'connected' when from_id = ${userId} then 'sent' else 'received' end
        as standing
    from connections
    where club_id = ${club.id} and ${involves(userId)} and status <> 'withdrawn'
      and (declined_at is null or (from_id = ${userId} and declined_at > ${declinesLapsedBy(reading)}))
  )`;
}
