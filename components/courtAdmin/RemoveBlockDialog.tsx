import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { toast } from '@/components/ui/Toast';
import { useRemoveBlock } from '@/lib/hooks/useBlocks';
import { useText } from '@/lib/i18n';

interface Props {
  blockId: string;
  /** More than one removes the block's whole series. */
  count?: number;
  onClose: () => void;
}

export function RemoveBlockDialog({ blockId, count = 1, onClose }: Props) {
  const { t } = useText();
  const remove = useRemoveBlock();
  const onSuccess = (removed: { count: number }) => {
    toast(t('courtAdmin.blocks.removed', removed));
    onClose();
  };
  return (
    <ConfirmDialog
      visible
      danger
      title={t('courtAdmin.blocks.removeTitle', { count })}
      message={t('courtAdmin.blocks.removeMessage')}
      confirmLabel={t('common.remove')}
      loading={remove.isPending}
      problem={remove.error?.problem}
      onConfirm={() => remove.mutate({ blockId, wholeSeries: count > 1 }, { onSuccess })}
      onClose={onClose}
    />
  );
}
