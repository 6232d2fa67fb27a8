import { sql } from 'kysely';

import { personalData } from '../../platform/personalData';

export const rotationsData = personalData({
  sections: (me) => ({
    rotations: sql`select id, club_id, started_at, rated, started_by = ${me} as started_by_me from rotations
      where started_by = ${me} or id in (select rotation_id from rotation_players where user_id = ${me})
      order by started_at`,
    rotationGames: sql`select rotation_id, round, player_ids, sets, match_id, entered_by = ${me} as entered_by_me
      from rotation_games
      where entered_by = ${me} or other_entered_by = ${me} or (sets is not null and ${me} = any(player_ids)
        and rotation_id in (select rotation_id from rotation_players where user_id = ${me}))
      order by rotation_id, round, court`,
    rotationGuests: sql`select rotation_id, guest_name from rotation_players
      where guest_of = ${me} and guest_name is not null order by seq`,
  }),
  fates: {
    'rotations.startedBy': { fate: 'keep', export: 'rotations' },
    'rotationPlayers.userId': { fate: 'keep', export: 'rotations' },
    'rotationPlayers.playerId': { fate: 'keep', export: 'rotations' },
    'rotationPlayers.guestOf': { fate: 'keep', clears: ['guestName'], export: 'rotationGuests' },
    'rotationGames.playerIds': { fate: 'keep', export: 'rotationGames' },
    'rotationGames.enteredBy': { fate: 'keep', export: 'rotationGames' },
    'rotationGames.otherEnteredBy': { fate: 'keep', export: 'rotationGames' },
  },
});
