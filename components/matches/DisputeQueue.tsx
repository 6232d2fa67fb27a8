import { useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Segments } from '@/components/ui/Segments';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMatchList } from '@/lib/hooks/useMatches';
import { useText } from '@/lib/i18n';
import type { Match } from '@/types/matches';

import { MatchCard } from './MatchCard';
import { MatchMoves } from './MatchMoves';
import { MatchSteps } from './MatchSteps';

/** The disputes that wait for a ruling, and all of the club's results, to find one to void. */
export function DisputeQueue() {
  const { t } = useText();
  const [showsAll, setShowsAll] = useState(false);
  const query = useMatchList(showsAll ? { limit: 25 } : { status: 'disputed' });
  return (
    <PagedList
      query={query}
      keyOf={(match) => match.id}
      skeleton={<Skeleton count={2} />}
      header={
        <Segments
          label={t('matches.disputes.view')}
          options={[
            { value: false, label: t('matches.disputes.waiting') },
            { value: true, label: t('matches.disputes.all') },
          ]}
          value={showsAll}
          onChange={setShowsAll}
        />
      }
      renderItem={(match) => <MatchCard match={match} actions={!showsAll && <Ruling match={match} />} />}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t(showsAll ? 'matches.history.emptyTitle' : 'matches.disputes.emptyTitle')}
          message={showsAll ? undefined : t('matches.disputes.emptyMessage')}
        />
      }
    />
  );
}

function Ruling({ match }: { match: Match }) {
  const { explain } = useText();
  return (
    <>
      <MatchSteps match={match} />
      {match.moves.length > 0 ? (
        <MatchMoves match={match} compact />
      ) : (
        <Notice tone="muted" message={explain({ code: 'own_match_ruling' })} />
      )}
    </>
  );
}
