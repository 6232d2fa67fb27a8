import type { ReactNode } from 'react';

import { openAgreedMatch } from '@/components/invitations/openGame';
import { Faces } from '@/components/people/Faces';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { useCourtOfferAhead } from '@/lib/hooks/useAgreedMatches';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { hasPassed } from '@/lib/rules/ranges';
import type { ScheduleEntry } from '@/types/schedule';

interface Props {
  entry: Extract<ScheduleEntry, { kind: 'invitation' }>;
  highlight?: 'accent';
  actions?: ReactNode;
}

/** An agreed match that has no court. */
export function AgreedMatchCard({
  entry: { agreedMatchId, start, format, players },
  highlight,
  actions,
}: Props) {
  const { t } = useText();
  const { dayTime } = useClubTime();
  const me = useMe().user;
  const needsCourt = !hasPassed(start, useNow());
  useCourtOfferAhead(start, needsCourt);
  return (
    <Card
      title={dayTime(start)}
      highlight={highlight}
      actions={actions}
      onPress={() => openAgreedMatch(agreedMatchId)}
    >
      <FactRow icon="flash-outline" text={t(`social.invitations.occasion.${format}`)} />
      {needsCourt && <FactRow icon="location-outline" tone="accent" text={t('social.invitations.noCourt')} />}
      <Faces people={[me, ...players]} />
    </Card>
  );
}
