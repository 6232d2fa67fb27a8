import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useMatchResult } from '@/lib/hooks/useMatches';
import { useText } from '@/lib/i18n';

import { MatchCard } from './MatchCard';
import { MatchSteps } from './MatchSteps';

interface Props {
  matchId: string;
  onSame: () => void;
  onAnother: () => void;
  onClose: () => void;
}

/** Shows the match that a result looks like, and asks whether it is the same one. */
export function DuplicateSheet({ matchId, onSame, onAnother, onClose }: Props) {
  const { t, explain } = useText();
  const query = useMatchResult(matchId);
  return (
    <Sheet
      visible
      title={t('matches.record.duplicateTitle')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('matches.record.duplicateOpen')} onPress={onSame} />
          <Button label={t('matches.record.duplicateSave')} variant="outline" onPress={onAnother} />
        </>
      }
    >
      <Text tone="secondary">{explain({ code: 'possible_duplicate' })}</Text>
      <QueryView query={query} skeleton={<Skeleton count={1} />}>
        {(match) => <MatchCard match={match} look="still" actions={<MatchSteps match={match} />} />}
      </QueryView>
    </Sheet>
  );
}
