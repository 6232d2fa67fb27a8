import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FactRow } from '@/components/ui/FactRow';
import { goBack, leaveSaved } from '@/components/ui/navigation';
import { toast, toastProblem } from '@/components/ui/Toast';
import { useChangeEvent } from '@/lib/hooks/useEvents';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { EventSummary } from '@/types/events';

export function EventStatusButtons({ event }: { event: EventSummary }) {
  const { t } = useText();
  const online = useOnline();
  const toggle = useChangeEvent();
  const cancel = useChangeEvent(() => leaveSaved(() => goBack('/admin/events')));
  const [asking, setAsking] = useState(false);
  const isOpen = event.status === 'open';

  return (
    <>
      <FactRow icon="notifications-outline" text={t('events.admin.changesTold')} />
      <Button
        label={t(isOpen ? 'events.admin.close' : 'events.admin.reopen')}
        variant="outline"
        loading={toggle.isPending}
        disabled={!online}
        onPress={() =>
          toggle.mutate(
            { eventId: event.id, status: isOpen ? 'closed' : 'open' },
            { onSuccess: () => toast(t('common.saved')), onError: (error) => toastProblem(error.problem) },
          )
        }
      />
      <Button
        label={t('events.admin.cancel')}
        variant="dangerLine"
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        danger
        title={t('events.admin.cancelTitle')}
        message={t('events.admin.cancelMessage')}
        confirmLabel={t('events.admin.cancel')}
        cancelLabel={t('events.admin.keep')}
        loading={cancel.isPending}
        problem={cancel.error?.problem}
        onConfirm={() => cancel.mutate({ eventId: event.id, status: 'cancelled' })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
