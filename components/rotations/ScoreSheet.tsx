import { router } from 'expo-router';
import { useState } from 'react';

import { DuplicateSheet } from '@/components/matches/DuplicateSheet';
import { GameLine, pairName } from '@/components/matches/GameLine';
import { QuickScore } from '@/components/matches/QuickScore';
import { SetFields } from '@/components/matches/SetFields';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/Toast';
import { haptics } from '@/lib/device/haptics';
import { useOnline } from '@/lib/hooks/useOnline';
import { type DuplicateAnswer, useScoreSending } from '@/lib/hooks/useScoreSending';
import { useText } from '@/lib/i18n';
import { BLANK_SET, readScore, typedOf } from '@/lib/rules/matchDraft';
import {
  isSameScore,
  isUsualSet,
  likelyLengthAfter,
  scoreText,
  setsSeenFrom,
  winnerOf,
} from '@/lib/rules/matchResult';
import { keepScore } from '@/store/useKeptScores';
import type { SetScore, Side } from '@/types/matches';

import type { Board, BoardGame } from './useBoard';

interface Props {
  board: Board;
  /** As it was when the sheet opened. */
  game: BoardGame;
  winner?: Side;
  onClose: () => void;
}

const isOrdinary = (sets: readonly SetScore[]) => sets.length === 1 && sets.every(isUsualSet);

/** The same score, turned around if need be so that this side won. */
const wonBy = (side: Side, sets: SetScore[]) => (winnerOf(sets) === side ? sets : setsSeenFrom('B', sets));

const winnersScore = (sets: SetScore[]) => scoreText(wonBy('A', sets));

/** Enters or corrects a game: its winners, the losers' points, and Save. */
export function ScoreSheet({ board, game, winner: tapped, onClose }: Props) {
  const { t, nameOf } = useText();
  const isOnline = useOnline();
  const { send, isSending, problem, reset } = useScoreSending();
  const [winner, setWinner] = useState(tapped ?? (game.sets ? winnerOf(game.sets) : 'A'));
  const [typed, setTyped] = useState(game.sets ? wonBy(winner, game.sets).map(typedOf) : [BLANK_SET]);
  const [isTyping, setTyping] = useState(game.sets !== null && !isOrdinary(game.sets));
  const [replaces] = useState(
    game.isUnsent
      ? board.unsent.find(({ gameId }) => gameId === game.id)?.replaces
      : (game.sets ?? undefined),
  );

  const names = board.namesIn(game);
  const sideNames = { A: pairName(names.A), B: pairName(names.B) };
  const { sets, problem: incomplete } = readScore(typed);
  const stored = board.rotation.games.find(({ id }) => id === game.id);
  const meanwhile =
    stored?.sets && !isSending && !isSameScore(stored.sets, replaces) ? stored.sets : undefined;
  const lastPlayed = board.games.flatMap((other) => other.sets ?? []).slice(-1);
  const duplicateId = problem?.code === 'possible_duplicate' ? String(problem.params?.matchId) : null;

  function changeWinner(side: Side) {
    setWinner(side);
    if (!incomplete) setTyped(wonBy(side, sets).map(typedOf));
  }

  function finish(message: string) {
    haptics.success();
    toast(message);
    onClose();
  }

  function save(duplicate?: DuplicateAnswer) {
    const score = { rotationId: board.rotation.id, gameId: game.id, sets, replaces };
    if (isOnline) {
      const done = t('matches.rotation.gameSaved', {
        side: sideNames[winnerOf(sets)],
        score: winnersScore(sets),
      });
      return void send(score, duplicate).then(() => finish(done), haptics.warning);
    }
    keepScore(score);
    finish(t('matches.rotation.kept'));
  }

  function openMatch() {
    onClose();
    router.push(`/match/${game.matchId}`);
  }

  const footer = (
    <>
      {meanwhile && (
        <Notice
          tone="partner"
          message={t('matches.rotation.meanwhile', {
            name: nameOf(stored?.enteredBy),
            side: sideNames[winnerOf(meanwhile)],
            score: winnersScore(meanwhile),
          })}
        />
      )}
      {!duplicateId && <FormError problem={problem} />}
      <Button
        label={
          incomplete
            ? t('common.save')
            : t(isOnline ? 'matches.rotation.save' : 'matches.rotation.keep', { score: winnersScore(sets) })
        }
        disabled={incomplete !== null}
        loading={isSending}
        onPress={save}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={t(isTyping ? 'matches.rotation.score' : 'matches.rotation.whoWon')}
      onClose={onClose}
      footer={footer}
    >
      {isTyping ? (
        <>
          <GameLine names={names} sets={null} />
          <SetFields sets={typed} sideNames={sideNames} onChange={setTyped} isStrict={false} />
        </>
      ) : (
        <>
          <Segments
            label={t('matches.rotation.whoWon')}
            options={(['A', 'B'] as const).map((side) => ({
              value: side,
              label: sideNames[side],
              typed: true,
            }))}
            value={winner}
            onChange={changeWinner}
          />
          <QuickScore
            winner={winner}
            likelyLength={likelyLengthAfter(game.sets ?? lastPlayed)}
            picked={sets[0]}
            onPick={(set) => setTyped([typedOf(set)])}
          />
        </>
      )}
      <Row equal>
        {!isTyping && (
          <Button
            label={t('matches.rotation.otherScore')}
            variant="plain"
            compact
            onPress={() => setTyping(true)}
          />
        )}
        {game.matchId && (
          <Button label={t('matches.rotation.openMatch')} variant="plain" compact onPress={openMatch} />
        )}
      </Row>
      {duplicateId && (
        <DuplicateSheet
          matchId={duplicateId}
          onSame={() => save({ isRecorded: true })}
          onAnother={() => save({ allowDuplicate: true })}
          onClose={reset}
        />
      )}
    </Sheet>
  );
}
