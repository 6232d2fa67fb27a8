import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FactRow } from '@/components/ui/FactRow';
import { goBack, leaveSaved } from '@/components/ui/navigation';
import { toast, toastProblem } from '@/components/ui/Toast';
import { useChangeEvent } from '@/lib/hooks/useEventAdmin';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { hasPassed } from '@/lib/rules/ranges';
import type { EventScope, EventSummary } from '@/types/events';

export function EventStatusButtons({ event, scope }: { event: EventSummary; scope: EventScope }) {
  const { t } = useText();
  const online = useOnline();
  const toggle = useChangeEvent();
  const cancel = useChangeEvent(() => {
    toast(t('events.admin.cancelled'));
    leaveSaved(() => goBack('/admin/events'));
  });
  const now = useNow();
  const isOpen = event.status === 'open';
  if (hasPassed(event.end, now)) return null;

  return (
    <>
      <FactRow icon="notifications-outline" text={t('events.admin.changesTold')} />
      {!hasPassed(event.registrationDeadline, now) && (
        <Button
          label={t(isOpen ? 'events.admin.close' : 'events.admin.reopen')}
          variant="outline"
          loading={toggle.isPending}
          disabled={!online}
          onPress={() =>
            toggle.mutate(
              { eventId: event.id, scope, status: isOpen ? 'closed' : 'open' },
              {
                onSuccess: () => toast(t(isOpen ? 'events.admin.closed' : 'events.admin.reopened')),
                onError: (error) => toastProblem(error.problem),
              },
            )
          }
        />
      )}
      <ConfirmButton
        label={t(event.seriesId ? `events.admin.cancelDates.${scope}` : 'events.admin.cancel')}
        title={t(event.seriesId ? `events.admin.cancelDatesTitle.${scope}` : 'events.admin.cancelTitle')}
        message={t('events.admin.cancelMessage')}
        cancelLabel={t('events.admin.keep')}
        onConfirm={() => cancel.mutateAsync({ eventId: event.id, scope, status: 'cancelled' })}
      />
    </>
  );
}
