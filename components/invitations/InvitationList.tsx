import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHead } from '@/components/ui/SectionHead';
import { Skeleton } from '@/components/ui/Skeleton';
import { useInvitations } from '@/lib/hooks/useInvitations';
import { useText } from '@/lib/i18n';
import { byOccasion } from '@/lib/rules/invitations';

import { OccasionCard } from './OccasionCard';

interface Props {
  box: 'received' | 'sent';
  header: ReactNode;
  /** An invitation that a notification led to, which goes on top. */
  focusId?: string;
  startEarlier: boolean;
}

export function InvitationList({ box, header, focusId, startEarlier }: Props) {
  const { t } = useText();
  const [earlier, setEarlier] = useState(startEarlier);
  const query = useInvitations({ box, view: earlier ? 'earlier' : 'current' });
  const occasions = query.data && byOccasion(query.data);
  const focused = occasions?.find(({ invitations }) => invitations.some(({ id }) => id === focusId));
  const data =
    focused && occasions ? [focused, ...occasions.filter((other) => other !== focused)] : occasions;

  return (
    <PagedList
      query={{ ...query, data }}
      keyOf={({ key }) => key}
      skeleton={<Skeleton shape="card" />}
      header={
        <>
          {header}
          <SectionHead
            title={t(earlier ? 'social.invitations.earlier' : 'social.invitations.upcoming')}
            action={{
              label: t(earlier ? 'social.invitations.upcoming' : 'social.invitations.earlier'),
              onPress: () => setEarlier(!earlier),
            }}
          />
        </>
      }
      empty={
        <EmptyState
          icon="mail-open-outline"
          title={t(`social.invitations.empty.${box}`)}
          message={t('social.invitations.emptyMessage')}
        />
      }
      renderItem={(occasion) => <OccasionCard key={occasion.key} occasion={occasion} />}
    />
  );
}
