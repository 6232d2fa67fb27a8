import { Chip } from '@/components/ui/Chip';
import { FactRow } from '@/components/ui/FactRow';
import { Row } from '@/components/ui/Layout';
import { useAvailability } from '@/lib/hooks/useAvailability';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { freeGaps } from '@/lib/rules/freeGaps';
import { nearestStarts } from '@/lib/rules/invitations';

interface Props {
  proposedAt: string;
  onPick: (start: string) => void;
}

/** Whether a proposed time could get a court as things stand, and else the nearest times that could. */
export function FreeCourtsHint({ proposedAt, onPick }: Props) {
  const { t } = useText();
  const { dayOf, time } = useClubTime();
  const { minSlots, slotMinutes } = useClub();
  const now = useNow();
  const day = useAvailability(dayOf(proposedAt)).data;
  if (!day) return null;

  const starts = freeGaps(day, minSlots * slotMinutes, now).map(({ start }) => start);
  const count = starts.filter((start) => start === proposedAt).length;
  if (count > 0) {
    return <FactRow icon="checkmark-circle" tone="success" text={t('social.invite.courtsFree', { count })} />;
  }
  const nearest = nearestStarts(starts, proposedAt);
  return (
    <>
      <FactRow
        icon="warning"
        tone="accent"
        text={t(nearest.length > 0 ? 'social.invite.noCourtThen' : 'social.invite.noCourtThatDay')}
      />
      <Row wrap>
        {nearest.map((start) => (
          <Chip key={start} label={time(start)} onPress={() => onPick(start)} />
        ))}
      </Row>
    </>
  );
}
