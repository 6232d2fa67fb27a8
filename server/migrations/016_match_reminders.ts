import { sql } from 'kysely';

export const schema = sql`
  alter table agreed_match_players add joined_at timestamptz;
  update agreed_match_players set joined_at = created_at from agreed_matches where id = agreed_match_id;
  alter table agreed_match_players alter joined_at set not null;
  create index on agreed_matches (starts_at) where booking_id is null;
`;
