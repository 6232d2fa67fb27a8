import * as z from 'zod';

import { Clashes } from '@/components/ui/Clashes';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useCourtChange } from '@/lib/hooks/useCourtAdmin';
import { useEditForm } from '@/lib/hooks/useEditForm';
import { useText } from '@/lib/i18n';
import { type Court, courtInput } from '@/types/courts';

import { BookingsHitSheet } from './BookingsHitSheet';
import { CourtKindFields } from './CourtKindFields';
import { SeasonsField } from './SeasonsField';

const courtForm = courtInput.extend({ active: z.boolean() });

export function CourtSheet({ court, onClose }: { court: Court; onClose: () => void }) {
  const { t } = useText();
  const { name, surface, indoor, hours, active } = court;
  const form = useEditForm(courtForm, { name, surface: surface ?? '', indoor, hours, active });
  const change = useCourtChange(() => {
    toast(t('common.saved'));
    onClose();
  });
  const save = () => form.submit((changes) => change.start({ courtId: court.id, ...changes }));
  const labels = {
    name: t('courtAdmin.courts.name'),
    surface: t('courtAdmin.courts.surface'),
    indoor: t('courtAdmin.courts.kind'),
    hours: t('courtAdmin.seasons.title'),
    active: t('courtAdmin.courts.bookable'),
  };

  return (
    <Sheet
      visible
      title={t('courtAdmin.courts.edit')}
      onClose={onClose}
      unsaved={form.isDirty}
      footer={
        <>
          <Clashes form={form} labels={labels} />
          <SaveFooter label={t('common.save')} form={form} onPress={save} />
        </>
      }
    >
      <TextField label={labels.name} autoCapitalize="words" onSubmitEditing={save} {...form.field('name')} />
      <CourtKindFields surface={form.field('surface')} indoor={form.field('indoor')} />
      <SeasonsField {...form.field('hours')} />
      <ToggleRow label={labels.active} hint={t('courtAdmin.courts.bookableHint')} {...form.field('active')} />
      {change.waiting && <BookingsHitSheet waiting={change.waiting} cause="court" />}
    </Sheet>
  );
}
