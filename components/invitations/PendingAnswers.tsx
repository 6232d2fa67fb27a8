import { router } from 'expo-router';

import { ConnectionButtons } from '@/components/connections/ConnectionButtons';
import { MemberRow } from '@/components/people/MemberRow';
import { SectionHead } from '@/components/ui/SectionHead';
import { useConnections } from '@/lib/hooks/useConnections';
import { useInvitations } from '@/lib/hooks/useInvitations';
import { useNextGame } from '@/lib/hooks/useSchedule';
import { useText } from '@/lib/i18n';
import { byOccasion, type Occasion } from '@/lib/rules/invitations';

import { OccasionCard } from './OccasionCard';

const SHOWN = 3;

/** Invitations that need an answer, a court or a result, and requests to connect. The next game has its own card. */
export function PendingAnswers() {
  const { t } = useText();
  const next = useNextGame().data?.next;
  const nextUpId = next?.kind === 'invitation' ? next.agreedMatchId : undefined;
  const needsAnswer = ({ lead }: Occasion) => Number(lead.status === 'pending');
  const occasions = byOccasion(useInvitations({ view: 'waiting' }).items)
    .filter(({ key }) => key !== nextUpId)
    .sort((one, other) => needsAnswer(other) - needsAnswer(one))
    .slice(0, SHOWN);
  const requests = useConnections('received').items.slice(0, SHOWN);
  const seeAll = t('common.seeAll');

  return (
    <>
      {occasions.length > 0 && (
        <SectionHead
          title={t('social.invitations.title')}
          action={{ label: seeAll, onPress: () => router.push('/invitations') }}
        />
      )}
      {occasions.map((occasion) => (
        <OccasionCard key={occasion.key} occasion={occasion} />
      ))}
      {requests.length > 0 && (
        <SectionHead
          title={t('social.connections.requests')}
          action={{ label: seeAll, onPress: () => router.push('/connections?status=received') }}
        />
      )}
      {requests.map((request) => (
        <MemberRow
          key={request.user.id}
          member={request}
          actions={<ConnectionButtons person={request.user} status="received" />}
        />
      ))}
    </>
  );
}
