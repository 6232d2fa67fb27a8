import { UnblockButton } from '@/components/safety/UnblockButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { PersonRow } from '@/components/ui/PersonRow';
import { Screen } from '@/components/ui/Screen';
import { useBlockedMembers } from '@/lib/hooks/useSafety';
import { useText } from '@/lib/i18n';

export default function BlockedMembersScreen() {
  const { t } = useText();
  return (
    <Screen title={t('social.safety.blockedTitle')} scroll={false} backTo="/settings">
      <PagedList
        query={useBlockedMembers()}
        keyOf={({ user }) => user.id}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('social.safety.noneBlockedTitle')}
            message={t('social.safety.noneBlockedMessage')}
          />
        }
        renderItem={({ user }) => (
          <PersonRow person={user} trailing={<UnblockButton key={user.id} person={user} />} />
        )}
      />
    </Screen>
  );
}
