import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMatchList } from '@/lib/hooks/useMatches';
import { useText } from '@/lib/i18n';

import { MatchCard } from './MatchCard';
import { MatchMoves } from './MatchMoves';
import { MatchSteps } from './MatchSteps';

export function DisputeQueue() {
  const { t, explain } = useText();
  const query = useMatchList({ status: 'disputed' });
  return (
    <PagedList
      query={query}
      keyOf={(match) => match.id}
      skeleton={<Skeleton count={2} />}
      renderItem={(match) => (
        <MatchCard
          match={match}
          actions={
            <>
              <MatchSteps match={match} />
              {match.moves.length > 0 ? (
                <MatchMoves match={match} compact />
              ) : (
                <Notice tone="muted" message={explain({ code: 'own_match_ruling' })} />
              )}
            </>
          }
        />
      )}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('matches.disputes.emptyTitle')}
          message={t('matches.disputes.emptyMessage')}
        />
      }
    />
  );
}
