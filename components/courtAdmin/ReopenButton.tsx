import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { toast } from '@/components/ui/Toast';
import { useRemoveBlock } from '@/lib/hooks/useBlocks';
import { useText } from '@/lib/i18n';

/** Ends a closure, given one block of each series that it is made of. */
export function ReopenButton({ blockIds }: { blockIds: string[] }) {
  const { t } = useText();
  const remove = useRemoveBlock();

  async function reopen() {
    for (const blockId of blockIds) await remove.mutateAsync({ blockId, wholeSeries: true });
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
