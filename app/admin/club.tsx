import { leaveSaved } from '@/components/ui/navigation';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { useEditClubDetails } from '@/lib/hooks/useClubDetails';
import { useForm } from '@/lib/hooks/useForm';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { clubSettingsInput } from '@/types/clubs';

const detailsInput = clubSettingsInput.pick({ name: true, description: true, address: true, rules: true });

export default function EditClub() {
  const { t } = useText();
  const { id: clubId, name, description, address, rules } = useClub();
  const edit = useEditClubDetails();
  const form = useForm(detailsInput, { name, description, address, rules });

  async function save() {
    if (!(await form.submit((details) => edit.mutateAsync({ clubId, ...details })))) return;
    toast(t('common.saved'));
    leaveSaved();
  }

  const footer = <SaveFooter label={t('common.save')} form={form} long onPress={save} />;
  return (
    <Screen title={t('admin.pages.club')} backTo="/admin" unsaved={form.isDirty} footer={footer}>
      <TextField label={t('club.fields.name')} {...form.field('name')} />
      <TextField label={t('club.fields.description')} multiline {...form.field('description')} />
      <TextField
        label={t('club.fields.address')}
        hint={t('club.fields.publicHint')}
        {...form.field('address')}
      />
      <TextField
        label={t('club.rules')}
        hint={t('club.fields.rulesHint')}
        multiline
        {...form.field('rules')}
      />
    </Screen>
  );
}
