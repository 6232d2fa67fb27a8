import { DivisionField, LevelField, NameField } from '@/components/account/AccountFields';
import { Clashes } from '@/components/ui/Clashes';
import { goBack } from '@/components/ui/navigation';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/Toast';
import { useUpdateMe } from '@/lib/hooks/useAccount';
import { useEditForm } from '@/lib/hooks/useEditForm';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { accountEndpoints } from '@/types/endpoints/account';

export default function NameAndLevelScreen() {
  const { t } = useText();
  const { displayName, level, division } = useMe().user;
  const update = useUpdateMe();
  const form = useEditForm(accountEndpoints.updateMe.input, { displayName, level, division });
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
      <DivisionField {...form.field('division')} />
      <Clashes
        form={form}
        labels={{ displayName: t('account.name'), level: t('common.level'), division: t('account.division') }}
        worded={{
          level: t(`common.levels.${level}`),
          division: t(`account.divisions.${division ?? 'none'}`),
        }}
      />
      <SaveFooter label={t('common.save')} form={form} onPress={save} />
    </Screen>
  );
}
