import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { PersonRow } from '@/components/ui/PersonRow';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { statusAt } from '@/lib/rules/invitations';
import type { Invitation } from '@/types/invitations';

import { AnswerButtons } from './AnswerButtons';

/** On a game's own screen: the member's invitation to it, while that waits for an answer. */
export function ReceivedCard({ invitations }: { invitations: Invitation[] }) {
  const { t } = useText();
  const myId = useMe().user.id;
  const now = useNow();
  const received = invitations.find((one) => one.to.id === myId && statusAt(one, now) === 'pending');
  if (!received) return null;
  return (
    <Card highlight="partner" actions={<AnswerButtons invitation={received} />}>
      <PersonRow plain person={received.from} detail={t('social.invitations.from')} />
      {received.note !== '' && <FactRow icon="chatbubble-outline" text={received.note} />}
    </Card>
  );
}
