import { whoConfirms } from '@/lib/rules/matchMoves';
import { seatsOf } from '@/lib/rules/matchResult';
import type { ParsedInputOf } from '@/types/endpoint';
import type { matchEndpoints } from '@/types/endpoints/matches';

import { getMatch } from './matchRows';
import { ownOccasion } from './occasions';
import { closeResultQuestion } from './resultQuestions';
import { saveMatch } from './saving';
import type { MemberChange } from '../../platform/context';
import { refusal } from '../../platform/refusal';
import { audit } from '../audit';
import { notify } from '../notifications';

/** Records a result of the caller's own or, for an admin, anyone's, and tells every other player. */
export async function recordMatch(change: MemberChange, result: ParsedInputOf<typeof matchEndpoints.record>) {
  const { userId: actorId, role, nowIso } = change;
  const playerIds = seatsOf(result);
  const hasPlayed = playerIds.includes(actorId);
  if (!hasPlayed && role !== 'admin') throw refusal('recorder_not_playing');

  const playedAt = result.playedAt ?? nowIso;
  const occasion = await ownOccasion(change, result, { playerIds, playedAt });
  const matchId = await saveMatch(change, { ...result, ...occasion, playedAt });
  const match = await getMatch(change, { matchId });

  const asked = whoConfirms(match);
  const others = playerIds.filter((id) => !asked.includes(id));
  await notify(change, asked, 'match.toConfirm', { matchId, actorId, end: match.confirmsAt });
  await notify(change, others, 'match.recorded', { matchId, actorId });
  await closeResultQuestion(change, occasion);
  if (!hasPlayed) await audit(change, 'match.entered', { matchId });
  return match;
}
