import * as z from 'zod';

import { SaveFooter } from '@/components/ui/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { useAddCourts } from '@/lib/hooks/useCourtAdmin';
import { useForm } from '@/lib/hooks/useForm';
import { useText } from '@/lib/i18n';
import { type Court, courtInput, COURTS_MAX } from '@/types/courts';

import { CourtKindFields } from './CourtKindFields';

const newCourtsForm = courtInput.extend({ count: z.int() });

/** One court with a name of its own, or several that are numbered on from the club's others. */
export function NewCourtsSheet({ others, onClose }: { others: Court[]; onClose: () => void }) {
  const { t } = useText();
  const addCourts = useAddCourts();
  const unusedNames = Array.from({ length: 2 * COURTS_MAX }, (_, index) =>
    t('courtAdmin.courts.nameExample', { number: others.length + index + 1 }),
  ).filter((name) => !others.some((other) => other.name === name));
  const last = others.findLast(({ indoor }) => !indoor);
  const form = useForm(newCourtsForm, {
    count: 1,
    name: unusedNames[0] ?? '',
    surface: last?.surface ?? '',
    indoor: false,
  });
  const { count } = form.values;

  const save = () =>
    form.submit(async ({ name, surface, indoor }) => {
      const names = count === 1 ? [name] : unusedNames.slice(0, count);
      await addCourts.mutateAsync({ courts: names.map((each) => ({ name: each, surface, indoor })) });
      toast(t('courtAdmin.courts.added', { name, count }));
      onClose();
    });

  return (
    <Sheet
      visible
      title={t('courtAdmin.courts.add')}
      onClose={onClose}
      unsaved={form.isDirty}
      footer={<SaveFooter label={t('common.save')} form={form} long={count > 1} onPress={save} />}
    >
      <Stepper
        label={t('courtAdmin.courts.howMany')}
        hint={count > 1 ? `${unusedNames[0]} – ${unusedNames[count - 1]}` : undefined}
        min={1}
        max={Math.max(1, COURTS_MAX - others.length)}
        {...form.field('count')}
      />
      {count === 1 && (
        <TextField
          label={t('courtAdmin.courts.name')}
          autoCapitalize="words"
          selectTextOnFocus
          onSubmitEditing={save}
          {...form.field('name')}
        />
      )}
      <CourtKindFields surface={form.field('surface')} indoor={form.field('indoor')} />
    </Sheet>
  );
}
