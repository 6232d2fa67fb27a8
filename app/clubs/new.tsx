import { enterClub } from '@/components/clubs/enterClub';
import { TimeZoneField } from '@/components/clubs/TimeZoneField';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { phoneTimeZone } from '@/lib/hooks/useClubTime';
import { useForm } from '@/lib/hooks/useForm';
import { useCreateClub } from '@/lib/hooks/useMemberships';
import { useText } from '@/lib/i18n';
import { clubEndpoints } from '@/types/endpoints/clubs';

export default function NewClubScreen() {
  const { t } = useText();
  const create = useCreateClub();
  const form = useForm(clubEndpoints.create.input, {
    name: '',
    timeZone: phoneTimeZone(),
    address: '',
    description: '',
  });
  const submit = () =>
    form.submit(async (settings) => {
      const club = await create.mutateAsync(settings);
      await enterClub(club.id);
    });

  return (
    <Screen
      title={t('account.newClub.title')}
      backTo="/clubs"
      unsaved={form.isDirty}
      footer={<SaveFooter label={t('account.clubs.create')} form={form} onPress={submit} />}
    >
      <Text tone="secondary">{t('account.newClub.intro')}</Text>
      <TextField {...form.field('name')} label={t('account.newClub.name')} autoCapitalize="words" />
      <TimeZoneField {...form.field('timeZone')} />
      <TextField
        {...form.field('address')}
        label={t('account.newClub.address')}
        autoComplete="street-address"
      />
      <TextField
        {...form.field('description')}
        label={t('account.newClub.description')}
        hint={t('account.newClub.descriptionHint')}
        multiline
      />
    </Screen>
  );
}
