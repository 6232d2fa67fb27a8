import { router } from 'expo-router';

import { LinkCard } from '@/components/inviteLinks/LinkCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { PagedList } from '@/components/ui/PagedList';
import { PersonRow } from '@/components/ui/PersonRow';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useInviteLinks } from '@/lib/hooks/useInviteLinks';
import { useText } from '@/lib/i18n';

export default function AdminLinksScreen() {
  const { t } = useText();
  return (
    <Screen
      title={t('social.links.adminTitle')}
      scroll={false}
      backTo="/admin"
      floating={
        <FloatingButton
          icon="qr-code"
          label={t('social.links.title')}
          onPress={() => router.push('/invite-link')}
        />
      }
    >
      <PagedList
        query={useInviteLinks('everyone')}
        keyOf={({ id }) => id}
        skeleton={<Skeleton shape="card" />}
        empty={
          <EmptyState
            icon="link"
            title={t('social.links.emptyTitle')}
            message={t('social.links.emptyMessage')}
          />
        }
        renderItem={(link) => (
          <LinkCard key={link.id} link={link}>
            <PersonRow plain person={link.createdBy} />
          </LinkCard>
        )}
      />
    </Screen>
  );
}
