import { router } from 'expo-router';

import { ConnectionButtons } from '@/components/connections/ConnectionButtons';
import { MemberRow } from '@/components/people/MemberRow';
import { SectionHead } from '@/components/ui/SectionHead';
import { useConnections } from '@/lib/hooks/useConnections';
import { useInvitations } from '@/lib/hooks/useInvitations';
import { useText } from '@/lib/i18n';
import { byOccasion } from '@/lib/rules/invitations';

import { OccasionCard } from './OccasionCard';

const SHOWN = 3;

/** Invitations that need an answer, a court or a result, and requests to connect. Nothing when none do. */
export function PendingAnswers() {
  const { t } = useText();
  const occasions = byOccasion(useInvitations({ view: 'waiting' }).items).slice(0, SHOWN);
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
