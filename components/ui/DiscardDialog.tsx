import { useText } from '@/lib/i18n';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props {
  visible: boolean;
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ visible, onDiscard, onKeep }: Props) {
  const { t } = useText();
  if (!visible) return null;
  return (
    <Dialog
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      onClose={onKeep}
      buttons={
        <>
          <Button label={t('common.discard')} variant="danger" onPress={onDiscard} />
          <Button label={t('common.keepEditing')} variant="outline" onPress={onKeep} />
        </>
      }
    />
  );
}
