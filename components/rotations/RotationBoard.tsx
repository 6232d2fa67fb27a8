import { router } from 'expo-router';
import { useState } from 'react';

import { GamesToConfirm } from '@/components/matches/GamesToConfirm';
import { RatingMoment } from '@/components/rating/RatingMoment';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Layout';
import { useMatchList } from '@/lib/hooks/useMatches';
import { useMe } from '@/lib/hooks/useMe';
import { useRotationWrite } from '@/lib/hooks/useRotations';
import { useText } from '@/lib/i18n';
import type { Side } from '@/types/matches';
import { type Rotation } from '@/types/rotations';

import { PlayedGames, ComingGames } from './GameLists';
import { OnCourt } from './OnCourt';
import { ScoreClashes, UnsentScores } from './ScoreNotices';
import { ScoreSheet } from './ScoreSheet';
import { Standings } from './Standings';
import { type Board, type BoardGame, useBoard } from './useBoard';
import { Winners } from './Winners';

/** The evening from top to bottom: what needs settling, who plays now and next, and how it stands. */
export function RotationBoard({ rotation }: { rotation: Rotation }) {
  const board = useBoard(rotation);
  const [scoring, setScoring] = useState<{ game: BoardGame; winner?: Side }>();
  const [round] = board.rounds;
  const toConfirm = rotation.games.some((game) => game.waitsForMe) && <OwnGames rotation={rotation} />;

  /** A tap on a game enters or corrects its score where that is possible, and otherwise shows its match. */
  function opener(game: BoardGame) {
    if (board.mayScore(game)) return () => setScoring({ game });
    return game.matchId ? () => router.push(`/match/${game.matchId}`) : undefined;
  }

  return (
    <>
      <UnsentScores board={board} />
      <ScoreClashes board={board} />
      {round === undefined ? (
        <>
          <Winners board={board} />
          <RatingMoment />
          {toConfirm}
          <Standings board={board} />
        </>
      ) : (
        <>
          <OnCourt board={board} round={round} onWinner={(game, winner) => setScoring({ game, winner })} />
          <ComingGames board={board} opener={opener} />
          {board.mayChange && <PlanActions board={board} />}
          <Standings board={board} />
          {toConfirm}
        </>
      )}
      <PlayedGames board={board} opener={opener} />
      {scoring && <ScoreSheet board={board} {...scoring} onClose={() => setScoring(undefined)} />}
    </>
  );
}

function PlanActions({ board }: { board: Board }) {
  const { t } = useText();
  const finish = useRotationWrite('finish');
  const rotationId = board.rotation.id;
  return (
    <Row equal>
      <Button
        label={t('matches.rotation.changePlayers')}
        variant="outline"
        compact
        onPress={() => router.push(`/rotation/${rotationId}/players`)}
      />
      <ConfirmButton
        label={t('matches.rotation.finish')}
        title={t('matches.rotation.finishTitle')}
        message={t('matches.rotation.finishMessage')}
        variant="outline"
        compact
        danger={false}
        disabled={board.unsent.length > 0}
        onConfirm={() => finish.mutateAsync({ rotationId })}
      />
    </Row>
  );
}

function OwnGames({ rotation }: { rotation: Rotation }) {
  const { items } = useMatchList({ rotationId: rotation.id, userId: useMe().user.id, status: 'pending' });
  return (
    <GamesToConfirm
      rotationId={rotation.id}
      matches={items.filter(({ moves }) => moves.includes('confirm'))}
    />
  );
}
