import { ClubLogoField } from '@/components/photos/ClubLogoField';
import { Clashes } from '@/components/ui/Clashes';
import { leaveSaved } from '@/components/ui/navigation';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { useEditClubDetails } from '@/lib/hooks/useClubDetails';
import { useEditForm } from '@/lib/hooks/useEditForm';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { clubSettingsInput } from '@/types/clubs';

const detailsInput = clubSettingsInput.pick({ name: true, description: true, address: true, rules: true });

export default function EditClub() {
  const { t } = useText();
  const { id: clubId, name, description, address, rules } = useClub();
  const edit = useEditClubDetails();
  const form = useEditForm(detailsInput, { name, description, address, rules });

  async function save() {
    if (!(await form.submit((changes) => edit.mutateAsync({ clubId, ...changes })))) return;
    toast(t('common.saved'));
    leaveSaved();
  }

  const labels = {
    name: t('club.fields.name'),
    description: t('club.fields.description'),
    address: t('club.fields.address'),
    rules: t('club.rules'),
  };
  const footer = <SaveFooter label={t('common.save')} form={form} long onPress={save} />;
  return (
    <Screen title={t('admin.pages.club')} backTo="/admin" unsaved={form.isDirty} footer={footer}>
      <ClubLogoField />
      <TextField label={labels.name} {...form.field('name')} />
      <TextField label={labels.description} multiline {...form.field('description')} />
      <TextField label={labels.address} hint={t('club.fields.publicHint')} {...form.field('address')} />
      <TextField label={labels.rules} hint={t('club.fields.rulesHint')} multiline {...form.field('rules')} />
      <Clashes form={form} labels={labels} />
    </Screen>
  );
}
