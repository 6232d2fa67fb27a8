import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const matchesData = personalData({
  sections: (me) => ({
    matches: sql`select id, m.club_id, format, side, sets, winner, status, m.played_at, recorded_by
    from match_players join matches m on id = match_id where user_id = ${me} order by m.played_at`,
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
