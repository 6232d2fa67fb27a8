import { toast } from '@/components/ui/Toast';
import { useLiveEvent } from '@/lib/hooks/useLiveEvent';
import { useText } from '@/lib/i18n';

/** Says what became of a write whose reply was lost, wherever the member is by then. */
export function useLateAnswers() {
  const { t } = useText();
  useLiveEvent('write.settled', ({ saved }) =>
    saved ? toast(t('sync.saved')) : toast(t('sync.notSaved'), 'danger'),
  );
}
