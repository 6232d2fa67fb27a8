import { type Expression, sql } from 'kysely';

import { searchWords } from '@/lib/rules/search';
import type { Person } from '@/types/people';

import type { Db } from './database/tables';

const IMAGE_PATH = sql.lit('/api/images/');

/** The address of the image whose id is in `column`; null when that is null. */
export const imageUrlOf = (column: string) => sql<string | null>`${IMAGE_PATH} || ${sql.ref(column)}`;

/** The Person in a row of `users` that the query already joins under this name. */
export const personIn = (users: string) => sql<Person>`json_build_object(
  'id', ${sql.ref(`${users}.id`)},
  'displayName', ${sql.ref(`${users}.displayName`)},
  'photoUrl', ${imageUrlOf(`${users}.photoId`)})`;

/** The Person whose user id is in a column, named with its table, or in an expression that may be null. */
export const personOf = <Found extends Person | null = Person>(userId: string | Expression<unknown>) =>
  sql<Found>`(select ${personIn('person')} from users as person
    where person.id = ${typeof userId === 'string' ? sql.ref(userId) : userId})`;

export async function peopleAmong(db: Db, userIds: string[]) {
  if (userIds.length === 0) return [];
  const people = sql<{ person: Person }>`
    select ${personIn('users')} as person from users where id = any(${userIds}::uuid[])`;
  return (await people.execute(db)).rows.map(({ person }) => person);
}

/** True when a `search_name` column holds each typed word, in any order. */
export function nameContains(searchColumn: string, typed: string) {
  const patterns = searchWords(typed).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql<boolean>`${sql.ref(searchColumn)} like all(${patterns}::text[])`;
}
