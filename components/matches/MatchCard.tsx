import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RatingChange } from '@/components/rating/RatingChange';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import { sideOf } from '@/lib/rules/matchResult';
import type { Match } from '@/types/matches';

import { Scoreboard } from './Scoreboard';

const STATUS_TONES = { pending: 'accent', confirmed: 'success', disputed: 'danger', void: 'muted' } as const;

interface Props {
  match: Match;
  /** Whose rating change to show, once there is one. */
  playerId?: string;
  /** `large` heads the match's own screen; `still` is the small card without its link. */
  look?: 'large' | 'still';
  actions?: ReactNode;
  children?: ReactNode;
}

export function MatchCard({ match, playerId = '', look, actions, children }: Props) {
  const { t } = useText();
  const { dayTime } = useClubTime();
  const change = match.ratingDeltas[playerId];
  return (
    <Card
      onPress={look ? undefined : () => router.push(`/match/${match.id}`)}
      highlight={match.moves.includes('confirm') ? 'accent' : undefined}
      cancelled={match.status === 'void'}
      actions={actions}
    >
      <Row spread>
        <Text variant="caption" tone="muted">
          {`${dayTime(match.playedAt)} · ${t(`matches.formats.${match.format}`)}`}
        </Text>
        {change === undefined ? (
          <Badge label={t(`matches.statuses.${match.status}`)} tone={STATUS_TONES[match.status]} />
        ) : (
          <Row>
            <Text variant="overline" tone="secondary">
              {t(sideOf(match, playerId) === match.winner ? 'matches.history.won' : 'matches.history.lost')}
            </Text>
            <RatingChange change={change} variant="strong" />
          </Row>
        )}
      </Row>
      <Scoreboard match={match} large={look === 'large'} />
      {children}
    </Card>
  );
}
