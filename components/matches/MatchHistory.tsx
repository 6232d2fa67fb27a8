import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHead } from '@/components/ui/SectionHead';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMatchList } from '@/lib/hooks/useMatches';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

import { MatchCard } from './MatchCard';

interface Props {
  userId: string;
}

export function MatchHistory({ userId }: Props) {
  const query = useMatchList({ userId, limit: 25 });
  return (
    <PagedList
      query={query}
      keyOf={(match) => match.id}
      renderItem={(match) => <MatchCard match={match} playerId={userId} />}
      skeleton={<Skeleton count={4} />}
      empty={<NoMatches userId={userId} />}
    />
  );
}

export function RecentMatches({ userId }: Props) {
  const { t } = useText();
  const query = useMatchList({ userId, limit: 3 });
  const seeAll = { label: t('common.seeAll'), onPress: () => router.push(`/member/${userId}/matches`) };
  return (
    <Column gap="sm">
      <SectionHead title={t('matches.history.title')} action={query.items.length > 0 ? seeAll : undefined} />
      <QueryView query={query}>
        {(matches) =>
          matches.length === 0 ? (
            <NoMatches userId={userId} />
          ) : (
            matches.map((match) => <MatchCard key={match.id} match={match} playerId={userId} />)
          )
        }
      </QueryView>
    </Column>
  );
}

function NoMatches({ userId }: Props) {
  const { t } = useText();
  const isOwn = useMe().user.id === userId;
  return (
    <EmptyState
      icon="trophy-outline"
      title={t('matches.history.emptyTitle')}
      message={t(isOwn ? 'matches.history.emptyOwn' : 'matches.history.emptyOther')}
      action={
        isOwn ? { label: t('matches.record.title'), onPress: () => router.push('/match/new') } : undefined
      }
    />
  );
}
