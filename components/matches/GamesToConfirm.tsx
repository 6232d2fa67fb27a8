import { router } from 'expo-router';

import { shortNamesOf } from '@/components/people/shortNames';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Layout';
import { quickAction } from '@/components/ui/quickAction';
import { toast } from '@/components/ui/Toast';
import { useMe } from '@/lib/hooks/useMe';
import { useOnline } from '@/lib/hooks/useOnline';
import { useRotationWrite } from '@/lib/hooks/useRotations';
import { useText } from '@/lib/i18n';
import { setsSeenFrom, sideOf } from '@/lib/rules/matchResult';
import { otherSide, sidesOf } from '@/lib/rules/rating';
import type { Match, Side } from '@/types/matches';

import { GameLine } from './GameLine';
import { useTimeToAnswer } from './useTimeToAnswer';

interface Props {
  rotationId: string;
  /** Newest first. */
  matches: Match[];
  linksToRotation?: boolean;
}

/** A rotation's games that wait for this member, with their own side first. One tap confirms those shown. */
export function GamesToConfirm({ rotationId, matches, linksToRotation }: Props) {
  const text = useText();
  const { t } = text;
  const userId = useMe().user.id;
  const isOnline = useOnline();
  const timeToAnswer = useTimeToAnswer();
  const confirm = useRotationWrite('confirm');
  const games = [...matches].reverse();
  const [first] = games;
  if (!first) return null;
  const shortName = shortNamesOf(
    games.flatMap((match) => match.players),
    text.nameOf,
  );

  function confirmAll() {
    const matchIds = games.map(({ id }) => id);
    quickAction(confirm.mutateAsync({ rotationId, matchIds }), (rotation) => {
      const confirmed = rotation.games.filter(
        (game) => game.matchStatus === 'confirmed' && matchIds.includes(game.matchId ?? ''),
      );
      toast(t('matches.toConfirm.gamesDone', { count: confirmed.length }));
    });
  }

  function lineOf(match: Match) {
    const own = sideOf(match, userId) ?? 'A';
    const namesOn = (side: Side) => sidesOf(match.players)[side].map(({ id }) => shortName(id));
    return (
      <GameLine
        key={match.id}
        names={{ A: namesOn(own), B: namesOn(otherSide(own)) }}
        sets={setsSeenFrom(own, match.sets)}
        onPress={() => router.push(`/match/${match.id}`)}
      />
    );
  }

  return (
    <Card
      title={t('matches.toConfirm.games')}
      highlight="accent"
      actions={
        <>
          <Button
            label={t('matches.toConfirm.confirmGames', { count: games.length })}
            disabled={!isOnline}
            loading={confirm.isPending}
            onPress={confirmAll}
          />
          {linksToRotation && (
            <Button
              label={t('matches.toConfirm.openRotation')}
              variant="plain"
              compact
              onPress={() => router.push(`/rotation/${rotationId}`)}
            />
          )}
        </>
      }
    >
      <Column gap="xs">{games.map(lineOf)}</Column>
      <FactRow
        icon="hourglass-outline"
        text={t('matches.toConfirm.gamesHint', { time: timeToAnswer(first) })}
      />
    </Card>
  );
}
