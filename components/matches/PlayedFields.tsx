import { ChipGroup } from '@/components/ui/ChipGroup';
import { DayField } from '@/components/ui/DayField';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { TimeField } from '@/components/ui/TimeField';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { type MatchDraft, PLAYED_STEP_MINUTES, playedAround } from '@/lib/rules/matchDraft';
import type { Problem } from '@/types/errors';

interface Props {
  played: MatchDraft['played'];
  onChange: (played: MatchDraft['played']) => void;
  problem: Problem | null;
}

export function PlayedFields({ played, onChange, problem }: Props) {
  const { t } = useText();
  const now = useNow();
  const { today, timeZone } = useClubTime();
  return (
    <Field problem={problem}>
      <ChipGroup
        label={t('matches.record.when')}
        options={[
          { value: false, label: t('matches.record.justNow') },
          { value: true, label: t('matches.record.earlier') },
        ]}
        value={played !== null}
        onChange={(isEarlier) => onChange(isEarlier ? (played ?? playedAround(now, timeZone)) : null)}
      />
      {played && (
        <Row equal>
          <DayField
            label={t('matches.record.day')}
            value={played.day}
            max={today}
            onChange={(day) => onChange({ ...played, day })}
          />
          <TimeField
            label={t('matches.record.time')}
            value={played.time}
            stepMinutes={PLAYED_STEP_MINUTES}
            onChange={(time) => onChange({ ...played, time })}
          />
        </Row>
      )}
    </Field>
  );
}
