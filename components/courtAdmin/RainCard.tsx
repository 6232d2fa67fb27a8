import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FactRow } from '@/components/ui/FactRow';
import { Icon } from '@/components/ui/Icon';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { toast } from '@/components/ui/Toast';
import { useNewBlock } from '@/lib/hooks/useBlocks';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useForm } from '@/lib/hooks/useForm';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { closureFromNow } from '@/lib/rules/blocks';
import { nothing } from '@/types/endpoint';

import { BookingsHitSheet } from './BookingsHitSheet';

const HOURS_OFFERED = [undefined, 1, 2];

export function RainCard() {
  const { t } = useText();
  const { duration, span } = useClubTime();
  const club = useClub();
  const now = useNow();
  const [hours, setHours] = useState<number>();
  const form = useForm(nothing, {});
  const block = useNewBlock(() => toast(t('courtAdmin.rain.closed')));
  const range = closureFromNow(club, now, hours);
  const close = () =>
    form.submit(() => block.start({ ...range, allCourts: true, reason: t('courtAdmin.rain.reason') }));

  return (
    <Card
      title={t('courtAdmin.rain.title')}
      highlight="accent"
      trailing={<Icon name="rainy-outline" tone="accent" size={24} />}
      actions={<SaveFooter label={t('courtAdmin.rain.close')} form={form} onPress={close} />}
    >
      <ChipGroup
        hideLabel
        label={t('courtAdmin.rain.length')}
        options={HOURS_OFFERED.map((value) => ({
          value,
          label: value ? duration(value * 60) : t('courtAdmin.rain.restOfDay'),
        }))}
        value={hours}
        onChange={setHours}
      />
      <FactRow icon="time-outline" text={span(range.start, range.end)} />
      {block.waiting && <BookingsHitSheet waiting={block.waiting} cause="block" />}
    </Card>
  );
}
