import { CourtsFree } from '@/components/invitations/CourtsFree';
import { Faces } from '@/components/people/Faces';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useChooseTime } from '@/lib/hooks/useAgreedMatches';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { tickedTimes } from '@/lib/rules/invitations';
import { hasPassed } from '@/lib/rules/ranges';
import type { AgreedMatch } from '@/types/agreedMatches';

/** For the organiser: who can make each offered time, and a way to settle on it. */
export function OfferedTimes({ match: { id, offeredTimes, players, invitations } }: { match: AgreedMatch }) {
  const { t } = useText();
  const { dayTime } = useClubTime();
  const now = useNow();
  const choose = useChooseTime();

  return offeredTimes
    .filter((start) => !hasPassed(start, now))
    .map((start) => {
      const when = { when: dayTime(start) };
      const able = invitations.filter((invitation) => tickedTimes(invitation).includes(start));
      return (
        <Card key={start}>
          <Row>
            <Fill>
              <Text variant="strong">{when.when}</Text>
              <CourtsFree start={start} />
            </Fill>
            <ConfirmButton
              compact
              variant="outline"
              danger={false}
              label={t('social.match.choose')}
              accessibilityLabel={t('social.match.chooseTime', when)}
              title={t('social.match.chooseTitle', when)}
              message={t('social.match.chooseMessage')}
              onConfirm={async () => {
                await choose.mutateAsync({ agreedMatchId: id, start });
                toast(t('social.match.chosen', when));
              }}
            />
          </Row>
          <Faces people={[...players, ...able.map(({ to }) => to)]} />
        </Card>
      );
    });
}
