import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Text } from '@/components/ui/Text';
import { toastProblem } from '@/components/ui/Toast';
import { useMe } from '@/lib/hooks/useMe';
import { useAskToJoin } from '@/lib/hooks/useMemberships';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { clubCode } from '@/lib/rules/clubCode';
import type { ClubListing } from '@/types/clubs';

import { enterClub, openRequest } from './enterClub';

export function ClubListingCard({ club, hasNamesake }: { club: ClubListing; hasNamesake: boolean }) {
  const { t } = useText();
  const isOnline = useOnline();
  const ask = useAskToJoin();
  const status = useMe().memberships.find(({ clubId }) => clubId === club.id)?.status;
  const isIn = status === 'active' || status === 'pending';

  const askToJoin = () =>
    ask.mutate(
      { clubId: club.id },
      {
        onSuccess: (reply) => (reply.status === 'active' ? enterClub(club.id) : openRequest(club.id)),
        onError: ({ problem }) => toastProblem(problem),
      },
    );

  return (
    <Card title={club.name} typedTitle>
      {hasNamesake && <FactRow icon="pricetag-outline" text={t('club.codeHint', { code: clubCode(club) })} />}
      {club.address !== '' && <FactRow icon="location-outline" text={club.address} numberOfLines={2} />}
      {club.description !== '' && (
        <Text variant="small" tone="secondary" numberOfLines={3}>
          {club.description}
        </Text>
      )}
      {isIn ? (
        <Badge
          label={t(`account.clubs.status.${status}`)}
          tone={status === 'active' ? 'success' : 'partner'}
        />
      ) : (
        <Button
          compact
          label={t('account.clubs.ask')}
          accessibilityLabel={`${t('account.clubs.ask')}: ${club.name}`}
          disabled={!isOnline}
          loading={ask.isPending}
          onPress={askToJoin}
        />
      )}
    </Card>
  );
}
