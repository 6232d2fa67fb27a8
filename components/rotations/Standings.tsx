import { signed } from '@/components/rating/figures';
import { Place } from '@/components/rating/Place';
import { describeChange, RatingChange } from '@/components/rating/RatingChange';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Fill, Row } from '@/components/ui/Layout';
import { SectionHead } from '@/components/ui/SectionHead';
import { cardSurface } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { radius, space, themedStyles, useAccent } from '@/lib/theme';
import type { Standing } from '@/types/rotations';

import type { Board } from './useBoard';

export function Standings({ board }: { board: Board }) {
  const { t } = useText();
  const { standings, games, gamesPlayed } = board.rotation;
  if (gamesPlayed === 0) return null;
  const isPending = games.some((game) => game.matchStatus === 'pending');
  return (
    <Column gap="sm">
      <SectionHead title={t('matches.rotation.standings')} />
      {standings.map((standing) => (
        <StandingLine key={standing.playerId} board={board} standing={standing} />
      ))}
      <Text variant="caption" tone="muted">
        {t('matches.rotation.order')}
        {isPending && ` ${t('matches.rotation.pendingRatings')}`}
      </Text>
    </Column>
  );
}

function StandingLine({ board, standing }: { board: Board; standing: Standing }) {
  const { t, nameOf } = useText();
  const styles = useStyles();
  const { accentText } = useAccent();
  const { playerId, place, wins, losses, pointsFor, pointsAgainst } = standing;
  const isOwn = playerId === useMe().user.id;
  const [player] = board.playersAmong([playerId]);
  if (!player) return null;
  const change = board.rotation.ratingChanges[playerId];
  const points = t('matches.rotation.points', { difference: signed(pointsFor - pointsAgainst) });
  const facts = [
    points,
    player.isGuest && t('matches.rotation.guest'),
    player.presence !== 'in' && t('matches.rotation.left'),
  ];
  const spoken = [
    t('matches.rotation.place', { place }),
    nameOf(player),
    t('matches.progress.tally', { wins, losses }),
    ...facts,
    change !== undefined && describeChange(t, change),
  ];

  return (
    <Row
      accessible
      role="group"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.line, isOwn && { borderColor: accentText }]}
    >
      <Place rank={wins + losses > 0 ? place : null} />
      <Avatar person={player} />
      <Fill>
        <Text variant="strong" numberOfLines={1}>
          {nameOf(player)}
        </Text>
        <Text variant="caption" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Fill>
      <Column style={styles.figures}>
        <Text variant="heading" tabular>{`${wins}–${losses}`}</Text>
        {change !== undefined && <RatingChange change={change} variant="caption" />}
      </Column>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    ...cardSurface(colors),
    borderRadius: radius.row,
    minHeight: 56,
    gap: 10,
    paddingLeft: 10,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  figures: { gap: 0, alignItems: 'flex-end' },
}));
