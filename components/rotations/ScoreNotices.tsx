import { GameLine } from '@/components/matches/GameLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { quickAction } from '@/components/ui/quickAction';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useOnline } from '@/lib/hooks/useOnline';
import { useRotationWrite } from '@/lib/hooks/useRotations';
import { useScoreSending } from '@/lib/hooks/useScoreSending';
import { useText } from '@/lib/i18n';
import { scoreText } from '@/lib/rules/matchResult';

import type { Board } from './useBoard';

export function UnsentScores({ board: { unsent } }: { board: Board }) {
  const { t } = useText();
  const isOnline = useOnline();
  const { send, isSending } = useScoreSending();
  const count = unsent.length;
  if (count === 0) return null;

  async function sendAll() {
    for (const score of unsent) await send(score);
  }

  return isOnline ? (
    <Button
      label={t('matches.rotation.send', { count })}
      icon="cloud-upload-outline"
      loading={isSending}
      onPress={() => quickAction(sendAll(), () => toast(t('matches.rotation.sent', { count })))}
    />
  ) : (
    <Notice tone="muted" icon="cloud-offline-outline" message={t('matches.rotation.unsent', { count })} />
  );
}

/** Games for which two people entered different scores. Any player picks the right one. */
export function ScoreClashes({ board }: { board: Board }) {
  const { t, nameOf } = useText();
  const isOnline = useOnline();
  const enter = useRotationWrite('enterScore');

  return board.rotation.games.map((game) => {
    const { id: gameId, sets, enteredBy, otherScore } = game;
    if (!sets || !otherScore || !board.mayScore(game)) return null;
    const choices = [otherScore, { sets, enteredBy }].map((entry, index) => (
      <Button
        key={index}
        label={t('matches.rotation.enteredBy', {
          score: scoreText(entry.sets),
          name: nameOf(entry.enteredBy),
        })}
        variant="outline"
        disabled={!isOnline || enter.isPending}
        onPress={() =>
          quickAction(
            enter.mutateAsync({ rotationId: board.rotation.id, gameId, sets: entry.sets, replaces: sets }),
            () => toast(t('matches.rotation.scoreSaved', { score: scoreText(entry.sets) })),
          )
        }
      />
    ));
    return (
      <Card key={gameId} title={t('matches.rotation.clashTitle')} highlight="partner" actions={choices}>
        <GameLine names={board.namesIn(game)} sets={null} />
        <Text variant="small" tone="secondary">
          {t('matches.rotation.clashMessage', { score: scoreText(sets) })}
        </Text>
      </Card>
    );
  });
}
