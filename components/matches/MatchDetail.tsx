import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { sideOf } from '@/lib/rules/matchResult';
import type { Match } from '@/types/matches';

import { MatchCard } from './MatchCard';
import { MatchMoves } from './MatchMoves';
import { MatchSteps } from './MatchSteps';
import { OwnOutcome } from './Outcome';
import { RatingWorkings } from './RatingWorkings';
import { StatusNotice } from './StatusNotice';

export function MatchDetail({ match }: { match: Match }) {
  const { t } = useText();
  const hasPlayed = sideOf(match, useMe().user.id) !== null;
  // Voiding a confirmed result is rare, so it waits at the foot.
  const isConfirmed = match.status === 'confirmed';
  const moves = match.moves.length > 0 && <MatchMoves match={match} />;
  return (
    <>
      <MatchCard match={match} look="large">
        <OwnOutcome match={match} />
      </MatchCard>
      <StatusNotice match={match} />
      {!isConfirmed && moves}
      {hasPlayed && match.status === 'void' && (
        <Button
          label={t('matches.detail.correct')}
          icon="create-outline"
          onPress={() => router.push({ pathname: '/match/new', params: { correctionOf: match.id } })}
        />
      )}
      {hasPlayed && match.status !== 'void' && (
        <Button
          label={t('matches.detail.rematch')}
          icon="repeat"
          variant={match.moves.length > 1 ? 'outline' : 'partner'}
          onPress={() => router.push({ pathname: '/match/new', params: { rematchOf: match.id } })}
        />
      )}
      {match.workings.length > 0 && <RatingWorkings match={match} />}
      <Card title={t('matches.detail.history')}>
        <MatchSteps match={match} />
      </Card>
      {isConfirmed && moves}
    </>
  );
}
