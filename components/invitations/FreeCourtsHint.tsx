import { Chip } from '@/components/ui/Chip';
import { FactRow } from '@/components/ui/FactRow';
import { Row } from '@/components/ui/Layout';
import { useFreeCourts } from '@/lib/hooks/useAgreedMatches';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import { nearestStarts } from '@/lib/rules/invitations';

interface Props {
  proposedAt: string;
  onPick: (start: string) => void;
}

/** Whether a proposed time could get a court as things stand, and else the nearest times that could. */
export function FreeCourtsHint({ proposedAt, onPick }: Props) {
  const { t } = useText();
  const { time } = useClubTime();
  const free = useFreeCourts(proposedAt);
  if (!free) return null;

  const count = free.atStart.length;
  if (count > 0) {
    return <FactRow icon="checkmark-circle" tone="success" text={t('social.invite.courtsFree', { count })} />;
  }
  const nearest = nearestStarts(
    free.thatDay.map(({ start }) => start),
    proposedAt,
  );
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
