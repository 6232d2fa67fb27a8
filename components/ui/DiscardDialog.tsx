import { useText } from '@/lib/i18n';

import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  visible: boolean;
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ visible, onDiscard, onKeep }: Props) {
  const { t } = useText();
  return (
    <ConfirmDialog
      visible={visible}
      danger
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
