import { sql } from 'kysely';

export const schema = sql`select`;
