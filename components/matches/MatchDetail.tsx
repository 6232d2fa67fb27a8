import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { RatingMoment } from '@/components/rating/RatingMoment';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { type DraftSource, isRecent } from '@/lib/rules/matchDraft';
import { isInvolved } from '@/lib/rules/matchMoves';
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
  const { rotationId } = match;
  // Voiding a confirmed result is rare, so it waits at the foot.
  const isConfirmed = match.status === 'confirmed';
  const moves = match.moves.length > 0 && <MatchMoves match={match} />;
  return (
    <>
      <RatingMoment />
      <MatchCard match={match} look="large">
        <OwnOutcome match={match} />
      </MatchCard>
      <StatusNotice match={match} />
      {!isConfirmed && moves}
      {rotationId ? (
        <MenuRow
          icon="sync"
          label={t('matches.detail.inRotation')}
          onPress={() => router.navigate(`/rotation/${rotationId}`)}
        />
      ) : (
        <FollowUps match={match} />
      )}
      {match.workings.length > 0 && <RatingWorkings match={match} />}
      <Card title={t('matches.detail.history')}>
        <MatchSteps match={match} />
      </Card>
      {isConfirmed && moves}
    </>
  );
}

const recordFrom = (params: DraftSource) => () => router.push({ pathname: '/match/new', params });

/** The results that this one may lead to. */
function FollowUps({ match }: { match: Match }) {
  const { t } = useText();
  const userId = useMe().user.id;
  const now = useNow();
  if (!isInvolved(match, userId)) return null;
  if (match.status === 'void') {
    return (
      <Button
        label={t('matches.detail.correct')}
        icon="create-outline"
        onPress={recordFrom({ correctionOf: match.id })}
      />
    );
  }
  const hasNextGame = match.format === 'doubles' && isRecent(match.recordedAt, now);
  const leading = match.moves.includes('confirm') ? 'outline' : 'partner';
  return (
    <Row wrap>
      {sideOf(match, userId) && (
        <Button
          label={t('matches.detail.rematch')}
          icon="repeat"
          variant={hasNextGame ? 'outline' : leading}
          onPress={recordFrom({ rematchOf: match.id })}
          style={styles.action}
        />
      )}
      {hasNextGame && (
        <Button
          label={t('matches.detail.nextGame')}
          icon="swap-horizontal"
          variant={leading}
          onPress={recordFrom({ nextGameOf: match.id })}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
