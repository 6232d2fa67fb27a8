import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const matchesData = personalData({
  sections: (me) => ({
    matches: sql`select id, m.club_id, format, own.side, sets, winner, status, m.played_at, recorded_by,
      coalesce(partners, '[]') as partners, coalesce(opponents, '[]') as opponents
    from match_players own join matches m on id = match_id, lateral (
      select json_agg(display_name order by seat) filter (where side = own.side) as partners,
        json_agg(display_name order by seat) filter (where side <> own.side) as opponents
      from match_players join users on users.id = user_id where match_id = m.id and user_id <> own.user_id) as others
    where user_id = ${me} order by m.played_at`,
    matchesEnteredForOthers: sql`select id, club_id, sets, status, played_at from matches
    where recorded_by = ${me} and not exists (select from match_players where match_id = id and user_id = ${me})`,
    ratingChanges: sql`select match_id, rating_before, expected, k, change, applied_at from rating_changes
    where user_id = ${me} order by seq`,
    matchAnswers: sql`select match_id, move, reason, created_at from match_steps where actor_id = ${me}`,
  }),
  fates: {
    'matches.recordedBy': { fate: 'keep', export: 'matches' },
    'matchPlayers.userId': { fate: 'keep', export: 'matches' },
    'matchRatings.playerIds': { fate: 'keep', export: 'ratingChanges' },
    'matchSteps.actorId': { fate: 'keep', clears: ['reason'], export: 'matchAnswers' },
  },
});
