import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FactRow } from '@/components/ui/FactRow';
import { Icon } from '@/components/ui/Icon';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { toast } from '@/components/ui/Toast';
import { useNewBlock } from '@/lib/hooks/useBlocks';
import { useClosure } from '@/lib/hooks/useClosure';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useForm } from '@/lib/hooks/useForm';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { closureFromNow } from '@/lib/rules/blocks';
import { shiftDay } from '@/lib/rules/clubTime';
import { hasPassed } from '@/lib/rules/ranges';
import { openRange } from '@/lib/rules/slots';
import { nothing } from '@/types/fields';

import { BookingsHitSheet } from './BookingsHitSheet';
import { ReopenButton } from './ReopenButton';

const HOURS_OFFERED = [undefined, 1, 2];

/** Closes the outdoor courts from now on, or for tomorrow. While they are closed, it opens them again or keeps them closed for longer. */
export function RainCard({ sparesIndoor }: { sparesIndoor: boolean }) {
  const { t, reasons } = useText();
  const { duration, span, today } = useClubTime();
  const club = useClub();
  const now = useNow();
  const [length, setLength] = useState<number | 'tomorrow'>();
  const form = useForm(nothing, {});
  const block = useNewBlock(() => toast(t('courtAdmin.rain.closed')));
  const next = useClosure();
  const closure = next && hasPassed(next.start, now) ? next : null;
  const reason = closure?.reason || reasons.rain;

  const fromNow = HOURS_OFFERED.map((value) => ({
    value,
    label: value ? duration(value * 60) : t('courtAdmin.rain.restOfDay'),
    range: closureFromNow(club, now, value),
  })).filter(({ range }) => !closure || range.end > closure.end);
  const tomorrow = !next && openRange(club, shiftDay(today, 1));
  const choices = tomorrow
    ? [...fromNow, { value: 'tomorrow', label: t('common.tomorrow'), range: tomorrow } as const]
    : fromNow;
  const chosen = choices.find(({ value }) => value === length) ?? choices[0];

  return (
    <Card
      title={t(closure ? 'courtAdmin.rain.closedTitle' : 'courtAdmin.rain.title')}
      highlight="accent"
      trailing={<Icon name="rainy-outline" tone="accent" size={24} />}
    >
      {closure && (
        <>
          <FactRow icon="lock-closed-outline" tone="text" text={span(closure.start, closure.end)} />
          <ReopenButton closureIds={closure.closureIds} />
        </>
      )}
      {chosen && (
        <>
          <ChipGroup<typeof length>
            hideLabel={!closure}
            label={t(closure ? 'courtAdmin.rain.stillRaining' : 'courtAdmin.rain.length')}
            options={choices}
            value={chosen.value}
            onChange={setLength}
          />
          <FactRow icon="time-outline" text={span(chosen.range.start, chosen.range.end)} />
          <SaveFooter
            label={t(
              closure
                ? 'courtAdmin.rain.extend'
                : sparesIndoor
                  ? 'courtAdmin.rain.closeOutdoor'
                  : 'courtAdmin.rain.close',
            )}
            form={form}
            onPress={() => form.submit(() => block.start({ ...chosen.range, weather: true, reason }))}
          />
        </>
      )}
      {block.waiting && <BookingsHitSheet waiting={block.waiting} cause="weather" />}
    </Card>
  );
}
