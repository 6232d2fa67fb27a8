import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Row } from '@/components/ui/Layout';
import { toast, toastProblem } from '@/components/ui/Toast';
import { haptics } from '@/lib/device/haptics';
import { useMatchRequest } from '@/lib/hooks/useMatches';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { REQUEST_OF } from '@/lib/rules/matchMoves';
import type { Match, MatchMove } from '@/types/matches';

import { VoidPreview } from './VoidPreview';

/** A button for each thing that the server lets this member do with the match. */
export function MatchMoves({ match, compact }: { match: Match; compact?: boolean }) {
  return (
    <Row equal>
      {[...match.moves].reverse().map((move) => (
        <MoveButton key={`${match.id} ${match.status} ${move}`} match={match} move={move} compact={compact} />
      ))}
    </Row>
  );
}

function MoveButton({ match, move, compact }: { match: Match; move: MatchMove; compact?: boolean }) {
  const { t } = useText();
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  const request = useMatchRequest(REQUEST_OF[move], {
    onSuccess() {
      haptics.success();
      toast(t(`matches.moves.${move}.done`));
      setAsking(false);
    },
    // When someone else answered first, the dialog goes with this button and cannot show why.
    onError: ({ problem }) => (!isAsking || problem.code.startsWith('match_')) && toastProblem(problem),
  });
  const label = t(`matches.moves.${move}.label`);
  const agrees = REQUEST_OF[move] === 'confirm';
  const isRated = match.status === 'confirmed';

  const send = (reason?: string) => request.mutate({ matchId: match.id, reason });

  function close() {
    setAsking(false);
    request.reset();
  }

  return (
    <>
      <Button
        label={label}
        variant={agrees ? 'accent' : move === 'void' ? 'dangerLine' : 'outline'}
        compact={compact}
        disabled={!isOnline}
        loading={request.isPending && !isAsking}
        onPress={move === 'confirm' ? send : () => setAsking(true)}
      />
      {move !== 'confirm' && (
        <ConfirmDialog
          visible={isAsking}
          title={t(`matches.moves.${move}.title`)}
          message={t(`matches.moves.${move}.message`)}
          confirmLabel={label}
          cancelLabel={t('common.back')}
          danger={!agrees}
          reason={move === 'withdraw' ? undefined : isRated ? 'required' : 'optional'}
          loading={request.isPending}
          problem={request.error?.problem}
          onConfirm={send}
          onClose={close}
        >
          {isRated && <VoidPreview matchId={match.id} />}
        </ConfirmDialog>
      )}
    </>
  );
}
