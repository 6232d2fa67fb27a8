import type { Kysely } from 'kysely';

import type { AccountTables } from './accounts';
import type { BookingTables } from './booking';
import type { ClubTables } from './clubs';
import type { DeliveryTables } from './delivery';
import type { EventTables } from './events';
import type { MatchTables } from './matches';
import type { SocialTables } from './social';

/** Tables and columns are snake_case in SQL and camelCase here. */
export interface Tables
  extends AccountTables, ClubTables, BookingTables, MatchTables, SocialTables, EventTables, DeliveryTables {}

/** The query builder, or a transaction of it. */
export type Db = Kysely<Tables>;
