import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { toast } from '@/components/ui/Toast';
import { useReopenCourts } from '@/lib/hooks/useBlocks';
import { useText } from '@/lib/i18n';

export function ReopenButton({ closureIds }: { closureIds: string[] }) {
  const { t } = useText();
  const lift = useReopenCourts();

  async function reopen() {
    await lift.mutateAsync({ closureIds });
    toast(t('courtAdmin.rain.reopened'));
  }

  return (
    <ConfirmButton
      variant="outline"
      icon="sunny-outline"
      danger={false}
      label={t('courtAdmin.rain.reopen')}
      title={t('courtAdmin.rain.reopenTitle')}
      message={t('courtAdmin.blocks.removeMessage')}
      onConfirm={reopen}
    />
  );
}
