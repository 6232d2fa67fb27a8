import { ChipGroup } from '@/components/ui/ChipGroup';
import { ClubTimeNote } from '@/components/ui/ClubTimeNote';
import { DayField } from '@/components/ui/DayField';
import { Column, Row } from '@/components/ui/Layout';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { TimeField } from '@/components/ui/TimeField';
import { toast } from '@/components/ui/Toast';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useNewBlock } from '@/lib/hooks/useBlocks';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useForm } from '@/lib/hooks/useForm';
import { useClub } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/i18n';
import { daysBetween, shiftDay } from '@/lib/rules/clubTime';
import type { Court } from '@/types/courts';

import {
  ALL_COURTS,
  blockFormIn,
  type BlockSuggestion,
  firstBlockValues,
  slotEndAfter,
  WEATHER,
} from './blockForm';
import { BookingsHitSheet } from './BookingsHitSheet';

const USUAL_REASONS = ['upkeep', 'training', 'tournament'] as const;
const WEATHER_REASONS = ['rain', 'storm', 'heat'] as const;

interface Props {
  courts: Court[];
  suggestion: BlockSuggestion;
  onClose: () => void;
}

export function NewBlockSheet({ courts, suggestion, onClose }: Props) {
  const { t, reasons } = useText();
  const { today } = useClubTime();
  const club = useClub();
  const now = useNow();
  const form = useForm(blockFormIn(club.timeZone), firstBlockValues(club, now, suggestion));
  const block = useNewBlock(() => {
    toast(t(isWeather ? 'courtAdmin.rain.closed' : 'courtAdmin.blocks.added'));
    onClose();
  });
  const { firstDay, lastDay, weeklyUntil, isWeekly } = form.values;
  const isWeather = form.values.courtId === WEATHER;

  function moveTo(day: string) {
    const shift = daysBetween(firstDay, day);
    form.set('firstDay', day);
    form.set('lastDay', shiftDay(lastDay, shift));
    if (weeklyUntil <= day) form.set('weeklyUntil', shiftDay(weeklyUntil, shift));
  }

  function startAt(time: string) {
    form.set('start', time);
    if (firstDay === lastDay && form.values.end <= time)
      form.set('end', slotEndAfter(time, club.slotMinutes));
  }

  return (
    <Sheet
      visible
      title={t('courtAdmin.blocks.add')}
      onClose={onClose}
      unsaved={form.isDirty}
      footer={
        <SaveFooter
          label={t('courtAdmin.blocks.confirm')}
          form={form}
          onPress={() => form.submit(block.start)}
        />
      }
    >
      <SelectField
        label={t('courtAdmin.blocks.court')}
        options={[
          { value: ALL_COURTS, label: t('courtAdmin.blocks.allCourts') },
          ...(courts.some(({ indoor }) => !indoor)
            ? [{ value: WEATHER, label: t('courtAdmin.blocks.forWeather') }]
            : []),
          ...courts.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        {...form.field('courtId')}
      />
      <Column gap="xs">
        <TextField
          label={t('common.reason')}
          placeholder={t('courtAdmin.blocks.reasonHint')}
          {...form.field('reason')}
        />
        <ChipGroup
          scroll
          hideLabel
          label={t('courtAdmin.blocks.usualReasons')}
          options={(isWeather ? WEATHER_REASONS : USUAL_REASONS).map((key) => ({
            label: reasons[key],
            value: reasons[key],
          }))}
          {...form.field('reason')}
          problem={undefined}
        />
      </Column>
      <Row equal>
        <DayField label={t('courtAdmin.blocks.firstDay')} min={today} value={firstDay} onChange={moveTo} />
        <TimeField label={t('courtAdmin.blocks.startTime')} {...form.field('start')} onChange={startAt} />
      </Row>
      <Row equal>
        <DayField label={t('courtAdmin.blocks.lastDay')} min={firstDay} {...form.field('lastDay')} />
        <TimeField endOfDay label={t('courtAdmin.blocks.endTime')} {...form.field('end')} />
      </Row>
      <ClubTimeNote at={now.toISOString()} />
      {!isWeather && <ToggleRow label={t('courtAdmin.blocks.weekly')} {...form.field('isWeekly')} />}
      {isWeekly && !isWeather && (
        <DayField label={t('courtAdmin.blocks.weeklyUntil')} min={firstDay} {...form.field('weeklyUntil')} />
      )}
      {block.waiting && <BookingsHitSheet waiting={block.waiting} cause={isWeather ? 'weather' : 'block'} />}
    </Sheet>
  );
}
