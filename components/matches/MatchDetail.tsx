import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useClub, useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { sideOf } from '@/lib/rules/matchResult';
import type { Match } from '@/types/matches';

import { MatchCard } from './MatchCard';
import { MatchMoves } from './MatchMoves';
import { MatchSteps } from './MatchSteps';
import { RatingWorkings } from './RatingWorkings';
import { useTimeToAnswer } from './useTimeToAnswer';

export function MatchDetail({ match }: { match: Match }) {
  const { t } = useText();
  const hasPlayed = sideOf(match, useMe().user.id) !== null;
  // Answers come first. Undoing a result is rare, so it waits at the foot.
  const asksForAnswer = match.moves.length > 1;
  return (
    <>
      <MatchCard match={match} look="large" />
      <StatusNotice match={match} />
      {asksForAnswer && <MatchMoves match={match} />}
      {match.workings.length > 0 && <RatingWorkings match={match} />}
      {hasPlayed && (
        <Button
          label={t('matches.detail.rematch')}
          icon="repeat"
          variant={asksForAnswer ? 'outline' : 'partner'}
          onPress={() => router.push({ pathname: '/match/new', params: { rematchOf: match.id } })}
        />
      )}
      <Card title={t('matches.detail.history')}>
        <MatchSteps match={match} />
      </Card>
      {match.moves.length === 1 && <MatchMoves match={match} />}
    </>
  );
}

function StatusNotice({ match }: { match: Match }) {
  const { t, explain } = useText();
  const timeToAnswer = useTimeToAnswer();
  const isAdmin = useClub().role === 'admin';
  switch (match.status) {
    case 'pending': {
      const key = match.moves.includes('confirm') ? 'matches.detail.yourAnswer' : 'matches.detail.waiting';
      return <Notice icon="hourglass-outline" message={t(key, { time: timeToAnswer(match) })} />;
    }
    case 'disputed': {
      const mustStandAside = isAdmin && match.moves.length === 0;
      const message = mustStandAside ? explain({ code: 'own_match_ruling' }) : t('matches.detail.disputed');
      return <Notice tone="partner" icon="flag-outline" message={message} />;
    }
    case 'void':
      return <Notice tone="muted" message={t('matches.detail.void')} />;
    case 'confirmed':
      return null;
  }
}
