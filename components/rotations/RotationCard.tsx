import { router } from 'expo-router';

import { shortNamesOf } from '@/components/people/shortNames';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import type { RotationSummary } from '@/types/rotations';

import { namedPlayers } from './namedPlayers';

export function RotationCard({ rotation }: { rotation: RotationSummary }) {
  const text = useText();
  const { t } = text;
  const { dayTime } = useClubTime();
  const { id, startedAt, gamesPlayed, gamesLeft } = rotation;
  const players = namedPlayers(rotation.players, text);
  const shortName = shortNamesOf(players, text.nameOf);
  const progress =
    gamesLeft > 0
      ? t('matches.rotation.playedOf', { played: gamesPlayed, games: gamesPlayed + gamesLeft })
      : t('matches.rotation.games', { count: gamesPlayed });
  return (
    <Card
      title={t(gamesLeft > 0 ? 'matches.rotation.underWay' : 'matches.rotation.title')}
      highlight={gamesLeft > 0 ? 'partner' : undefined}
      onPress={() => router.push(`/rotation/${id}`)}
    >
      <FactRow icon="sync" text={`${dayTime(startedAt)} · ${progress}`} />
      <FactRow
        icon="people-outline"
        numberOfLines={2}
        text={players.map((player) => shortName(player.id)).join(', ')}
      />
    </Card>
  );
}
