import { type Href, router } from 'expo-router';

import { ConnectionButtons } from '@/components/connections/ConnectionButtons';
import { MemberRow } from '@/components/people/MemberRow';
import { SectionHead } from '@/components/ui/SectionHead';
import { useConnections } from '@/lib/hooks/useConnections';
import { useInvitations } from '@/lib/hooks/useInvitations';
import { useMe } from '@/lib/hooks/useMe';
import { useNextGame } from '@/lib/hooks/useSchedule';
import { useText } from '@/lib/i18n';
import { byOccasion } from '@/lib/rules/invitations';

import { OccasionCard } from './OccasionCard';

/** The soonest invitation that needs an answer, or else a court or a result, and one request to connect. */
export function PendingAnswers() {
  const { t } = useText();
  const myId = useMe().user.id;
  const next = useNextGame().data?.next;
  // The next game has a card of its own.
  const nextUpId = next?.kind === 'invitation' ? next.agreedMatchId : undefined;
  const occasions = byOccasion(useInvitations({ view: 'waiting' }).items).filter(
    ({ key }) => key !== nextUpId,
  );
  const occasion = occasions.find(({ lead }) => lead.status === 'pending') ?? occasions[0];
  const requests = useConnections('received').items;
  const [request] = requests;

  const seeAll = (count: number, href: Href) => ({
    label: count > 1 ? t('social.invitations.seeAll', { count }) : t('common.seeAll'),
    onPress: () => router.push(href),
  });

  return (
    <>
      {occasion && (
        <>
          <SectionHead
            title={t('social.invitations.title')}
            action={seeAll(
              occasions.length,
              occasion.lead.from.id === myId ? '/invitations?box=sent' : '/invitations',
            )}
          />
          <OccasionCard key={occasion.key} occasion={occasion} />
        </>
      )}
      {request && (
        <>
          <SectionHead
            title={t('social.connections.requests')}
            action={seeAll(requests.length, '/connections?status=received')}
          />
          <MemberRow
            key={request.user.id}
            member={request}
            actions={<ConnectionButtons person={request.user} status="received" />}
          />
        </>
      )}
    </>
  );
}
