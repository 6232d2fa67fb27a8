import { router } from 'expo-router';
import { useState } from 'react';

import { LinkCard } from '@/components/inviteLinks/LinkCard';
import { LinkSharing } from '@/components/inviteLinks/LinkSharing';
import { NewLinkCard } from '@/components/inviteLinks/NewLinkCard';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useInviteLinks } from '@/lib/hooks/useInviteLinks';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

export default function InviteLinkScreen() {
  const { t } = useText();
  const links = useInviteLinks('mine');
  const [adding, setAdding] = useState(false);
  const hasLinks = links.items.length > 0;
  const isAdding = hasLinks && adding;
  const isAdmin = useClub().role === 'admin';
  const newLink = <NewLinkCard onMade={() => setAdding(false)} />;

  return (
    <Screen
      title={t('social.links.title')}
      scroll={false}
      backTo="/club"
      actions={
        hasLinks && (
          <IconButton icon="add" label={t('social.links.create')} onPress={() => setAdding(!adding)} />
        )
      }
    >
      <PagedList
        query={links}
        keyOf={({ id }) => id}
        skeleton={<Skeleton shape="card" count={1} />}
        header={
          (isAdmin || isAdding) && (
            <>
              {isAdmin && (
                <MenuRow
                  icon="list-outline"
                  label={t('admin.roster.bringIn')}
                  detail={t('admin.roster.bringInHint')}
                  onPress={() => router.push('/admin/roster')}
                />
              )}
              {isAdding && newLink}
            </>
          )
        }
        empty={newLink}
        renderItem={(link) => (
          <LinkCard key={link.id} link={link}>
            <LinkSharing link={link} />
          </LinkCard>
        )}
      />
    </Screen>
  );
}
