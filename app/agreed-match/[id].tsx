import { useLocalSearchParams } from 'expo-router';

import { MatchOverview } from '@/components/agreedMatches/MatchOverview';
import { useLinkedClub } from '@/components/clubs/useLinkedClub';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAgreedMatch } from '@/lib/hooks/useAgreedMatches';
import { refreshEverything } from '@/lib/hooks/useEndpoint';
import { useText } from '@/lib/i18n';

export default function AgreedMatchScreen() {
  const { t } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  useLinkedClub();
  const query = useAgreedMatch(id);
  const isGone = query.error?.problem.code === 'not_found';
  const format = query.data?.format;
  return (
    <Screen
      title={t(format ? `social.invitations.occasion.${format}` : 'social.invite.match')}
      backTo="/invitations"
      onRefresh={refreshEverything}
    >
      {isGone ? (
        <EmptyState
          icon="flash-off-outline"
          title={t('social.match.goneTitle')}
          message={t('social.match.goneMessage')}
        />
      ) : (
        <QueryView query={query} skeleton={<Skeleton count={2} />}>
          {(match) => <MatchOverview match={match} />}
        </QueryView>
      )}
    </Screen>
  );
}
