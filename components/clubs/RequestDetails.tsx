import { Card } from '@/components/ui/Card';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useEditForm } from '@/lib/hooks/useEditForm';
import { useAskToJoin } from '@/lib/hooks/useMemberships';
import { useText } from '@/lib/i18n';
import type { Me } from '@/types/account';
import { clubEndpoints } from '@/types/endpoints/clubs';

const detailsInput = clubEndpoints.join.input.omit({ clubId: true });

/** Asking takes one tap. What helps the admins to know who is asking can be added while the request waits. */
export function RequestDetails({
  request: { clubId, note, shareEmail },
}: {
  request: Me['memberships'][number];
}) {
  const { t } = useText();
  const ask = useAskToJoin();
  const form = useEditForm(detailsInput, { note: note ?? '', shareEmail });
  const save = () =>
    form.submit(async (changes) => {
      await ask.mutateAsync({ clubId, ...changes });
      toast(t('account.request.updated'));
    });

  return (
    <Card>
      <TextField
        {...form.field('note')}
        label={t('account.request.note')}
        hint={t('account.request.noteHint')}
      />
      <ToggleRow
        {...form.field('shareEmail')}
        label={t('account.request.share')}
        hint={t('account.request.shareHint')}
      />
      {(form.isDirty || form.isSubmitting) && (
        <SaveFooter label={t('account.request.update')} form={form} onPress={save} />
      )}
    </Card>
  );
}
