import * as z from 'zod';

import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useAddCourt, useCourtChange } from '@/lib/hooks/useCourtAdmin';
import { useForm } from '@/lib/hooks/useForm';
import { useText } from '@/lib/i18n';
import { type Court, courtInput } from '@/types/courts';

import { BookingsHitSheet } from './BookingsHitSheet';

const courtForm = courtInput.extend({ active: z.boolean() });

interface Props {
  /** A court without an id is a suggestion for a new one. */
  court: Omit<Court, 'id'> & { id?: string };
  onClose: () => void;
}

export function CourtSheet({ court, onClose }: Props) {
  const { t } = useText();
  const initial = { name: court.name, surface: court.surface ?? '', active: court.active };
  const form = useForm(courtForm, initial);
  const addCourt = useAddCourt();

  function finish(message: string) {
    toast(message);
    onClose();
  }
  const change = useCourtChange(() => finish(t('common.saved')));

  const save = () =>
    form.submit(async ({ active, ...details }) => {
      if (court.id)
        return change.start({ courtId: court.id, ...details, ...(active !== court.active && { active }) });
      const { name } = await addCourt.mutateAsync(details);
      finish(t('courtAdmin.courts.added', { name }));
    });

  return (
    <Sheet
      visible
      title={t(court.id ? 'courtAdmin.courts.edit' : 'courtAdmin.courts.add')}
      onClose={onClose}
      unsaved={form.isDirty}
      footer={<SaveFooter label={t('common.save')} form={form} onPress={save} />}
    >
      <TextField
        label={t('courtAdmin.courts.name')}
        autoCapitalize="words"
        selectTextOnFocus={!court.id}
        onSubmitEditing={save}
        {...form.field('name')}
      />
      <TextField
        label={t('courtAdmin.courts.surface')}
        placeholder={t('courtAdmin.courts.surfaceExample')}
        onSubmitEditing={save}
        {...form.field('surface')}
      />
      {court.id ? (
        <ToggleRow
          label={t('courtAdmin.courts.bookable')}
          hint={t('courtAdmin.courts.bookableHint')}
          {...form.field('active')}
        />
      ) : null}
      {change.waiting && <BookingsHitSheet waiting={change.waiting} cause="court" />}
    </Sheet>
  );
}
