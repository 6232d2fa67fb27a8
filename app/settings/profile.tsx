import { LevelField, NameField } from '@/components/account/AccountFields';
import { goBack } from '@/components/ui/navigation';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/Toast';
import { useUpdateMe } from '@/lib/hooks/useAccount';
import { useForm } from '@/lib/hooks/useForm';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { accountEndpoints } from '@/types/account';

export default function NameAndLevelScreen() {
  const { t } = useText();
  const { displayName, level } = useMe().user;
  const update = useUpdateMe();
  const form = useForm(accountEndpoints.updateMe.input, { displayName, level });
  const save = () =>
    form.submit(async (changes) => {
      await update.mutateAsync(changes);
      toast(t('common.saved'));
      goBack('/settings');
    });

  return (
    <Screen title={t('profile.nameAndLevel')} backTo="/settings" unsaved={form.isDirty}>
      <NameField {...form.field('displayName')} onSubmitEditing={save} />
      <LevelField {...form.field('level')} />
      <SaveFooter label={t('common.save')} form={form} onPress={save} />
    </Screen>
  );
}
