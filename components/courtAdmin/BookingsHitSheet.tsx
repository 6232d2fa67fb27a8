import { useState } from 'react';
import * as z from 'zod';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { FormError } from '@/components/ui/FormError';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { PersonRow } from '@/components/ui/PersonRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useForm } from '@/lib/hooks/useForm';
import type { WaitingChange } from '@/lib/hooks/usePreviewedChange';
import { useText } from '@/lib/i18n';
import { reasonInput } from '@/types/bookings';

const BOOKINGS_SHOWN = 50;

const choiceSchema = z.object({ reason: reasonInput });

/** A block or an event cannot leave bookings in place, and brings its own reason. */
const CAUSES = {
  block: { why: 'courtAdmin.blocks.inTheWay', cancel: 'courtAdmin.hit.cancelAndBlock', mayKeep: false },
  weather: { why: 'courtAdmin.rain.inTheWay', cancel: 'courtAdmin.hit.cancelAndClose', mayKeep: false },
  event: { why: 'courtAdmin.hit.underEvent', cancel: 'courtAdmin.hit.cancelAndSave', mayKeep: false },
  court: { why: 'courtAdmin.courts.stranded', cancel: 'courtAdmin.hit.cancelAndSave', mayKeep: true },
  hours: { why: 'courtAdmin.hours.stranded', cancel: 'courtAdmin.hit.cancelAndSave', mayKeep: true },
} as const;

export function BookingsHitSheet({ waiting, cause }: { waiting: WaitingChange; cause: keyof typeof CAUSES }) {
  const { t } = useText();
  const { span } = useClubTime();
  const form = useForm(choiceSchema, { reason: '' });
  const [cancelling, setCancelling] = useState(false);
  const { total, bookings, events = [] } = waiting.hit;
  const { why, cancel: cancelLabel, mayKeep } = CAUSES[cause];

  const choose = (cancel: boolean) => ({
    loading: form.isSubmitting && cancelling === cancel,
    disabled: form.isSubmitting,
    onPress: () => {
      setCancelling(cancel);
      void form.submit(({ reason }) => waiting.settle({ cancel, reason }));
    },
  });

  return (
    <Sheet
      visible
      title={
        total > 0
          ? t('courtAdmin.hit.title', { count: total })
          : t('courtAdmin.hit.events', { count: events.length })
      }
      onClose={waiting.dismiss}
      footer={
        <>
          {waiting.hasGrown && <Notice tone="danger" message={t('errors.more_bookings_hit')} />}
          <FormError problem={form.problem} />
          <Button
            variant="danger"
            label={t(total > 0 ? cancelLabel : 'courtAdmin.hit.goAhead')}
            {...choose(true)}
          />
          {mayKeep && <Button variant="outline" label={t('courtAdmin.hit.keepAndSave')} {...choose(false)} />}
        </>
      }
    >
      {total > 0 && <Text tone="secondary">{t(why)}</Text>}
      {mayKeep && <TextField label={t('common.optionalReason')} {...form.field('reason')} />}
      {/* A keyboard can scroll only what holds something to focus. */}
      <Column gap="sm" tabIndex={0}>
        {events.length > 0 && (
          <Card title={total > 0 ? t('courtAdmin.hit.events', { count: events.length }) : undefined}>
            {events.slice(0, BOOKINGS_SHOWN).map(({ id, title, start, end }) => (
              <FactRow key={id} icon="trophy-outline" tone="text" text={`${title} · ${span(start, end)}`} />
            ))}
            <Text variant="caption" tone="muted">
              {t(cause === 'weather' ? 'courtAdmin.hit.eventsAreTold' : 'courtAdmin.hit.eventsStay')}
            </Text>
          </Card>
        )}
        {bookings.slice(0, BOOKINGS_SHOWN).map(({ id, owner, courtName, start, end }) => (
          <PersonRow key={id} person={owner} detail={`${courtName} · ${span(start, end)}`} />
        ))}
      </Column>
      {total > BOOKINGS_SHOWN && (
        <Text tone="muted" center>
          {t('courtAdmin.hit.more', { count: total - BOOKINGS_SHOWN })}
        </Text>
      )}
    </Sheet>
  );
}
