import { useState } from 'react';

import { BookingsHitSheet } from '@/components/courtAdmin/BookingsHitSheet';
import { Clashes } from '@/components/ui/Clashes';
import { goBack, leaveSaved } from '@/components/ui/navigation';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { toast } from '@/components/ui/Toast';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useEditEvent } from '@/lib/hooks/useEventAdmin';
import { useText } from '@/lib/i18n';
import type { ClubEvent, EventScope } from '@/types/events';

import { EventFormFields } from './EventFormFields';
import { EventStatusButtons } from './EventStatusButtons';
import { useEventForm } from './useEventForm';

const SCOPES = ['one', 'later'] as const;

export function EventEditor({ event }: { event: ClubEvent }) {
  const { t } = useText();
  const { dateTime } = useClubTime();
  const form = useEventForm(event);
  const [scope, setScope] = useState<EventScope>('one');
  const edit = useEditEvent(() => {
    toast(t('common.saved'));
    leaveSaved(() => goBack('/admin/events'));
  });
  const save = () => form.submit((changes) => edit.start({ eventId: event.id, scope, ...changes }));

  const clashes = (
    <Clashes
      form={form}
      labels={{
        type: t('events.admin.type'),
        title: t('events.admin.title'),
        description: t('events.admin.description'),
        place: t('events.admin.place'),
        feeNote: t('events.admin.feeNote'),
        start: t('events.admin.start.time'),
        end: t('events.admin.end.time'),
        registrationDeadline: t('events.admin.registrationDeadline.time'),
        format: t('events.admin.format'),
        teamSize: t('events.admin.teamSize'),
        capacity: t(`events.admin.capacity.${event.format}`),
        courtIds: t('events.admin.courts'),
        weeklyUntil: t('courtAdmin.blocks.weeklyUntil'),
      }}
      worded={{
        type: t(`events.types.${event.type}`),
        format: t(`events.formats.${event.format}`),
        start: dateTime(event.start),
        end: dateTime(event.end),
        registrationDeadline: dateTime(event.registrationDeadline),
        courtIds: event.courtNames.join(', '),
      }}
    />
  );

  return (
    <Screen
      title={t('events.admin.edit')}
      backTo="/admin/events"
      unsaved={form.isDirty}
      footer={
        <>
          {clashes}
          {event.seriesId !== null && (
            <Segments
              label={t('events.admin.scope.label')}
              options={SCOPES.map((value) => ({ value, label: t(`events.admin.scope.${value}`) }))}
              value={scope}
              onChange={setScope}
            />
          )}
          <SaveFooter label={t('common.save')} form={form} long onPress={save} />
        </>
      }
    >
      <EventFormFields form={form} />
      <EventStatusButtons event={event} scope={scope} />
      {edit.waiting && <BookingsHitSheet waiting={edit.waiting} cause="event" />}
    </Screen>
  );
}
