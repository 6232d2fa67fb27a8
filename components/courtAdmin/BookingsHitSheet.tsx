import { useState } from 'react';
import * as z from 'zod';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Column } from '@/components/ui/Layout';
import { PersonRow } from '@/components/ui/PersonRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useForm } from '@/lib/hooks/useForm';
import type { WaitingChange } from '@/lib/hooks/usePreviewedChange';
import { useText } from '@/lib/i18n';
import { reasonInput } from '@/types/bookings';

const choiceSchema = z.object({ reason: reasonInput });

interface Props {
  waiting: WaitingChange;
  /** A block cannot leave bookings in place, and brings its own reason. */
  cause: 'block' | 'court' | 'hours';
}

const EXPLANATIONS = {
  block: 'courtAdmin.blocks.inTheWay',
  court: 'courtAdmin.courts.stranded',
  hours: 'courtAdmin.hours.stranded',
} as const;

export function BookingsHitSheet({ waiting: { hit, settle, dismiss }, cause }: Props) {
  const { t } = useText();
  const { span } = useClubTime();
  const form = useForm(choiceSchema, { reason: '' });
  const [cancelling, setCancelling] = useState(false);
  const mayKeep = cause !== 'block';
  const notShown = hit.total - hit.bookings.length;

  const choose = (cancelBookings: boolean) => ({
    loading: form.isSubmitting && cancelling === cancelBookings,
    disabled: form.isSubmitting,
    onPress: () => {
      setCancelling(cancelBookings);
      void form.submit(({ reason }) => settle({ cancelBookings, ...(mayKeep && { reason }) }));
    },
  });

  return (
    <Sheet
      visible
      title={t('courtAdmin.hit.title', { count: hit.total })}
      onClose={dismiss}
      footer={
        <>
          <FormError problem={form.problem} />
          <Button
            variant="danger"
            label={t(mayKeep ? 'courtAdmin.hit.cancelAndSave' : 'courtAdmin.hit.cancelAndBlock')}
            {...choose(true)}
          />
          {mayKeep && <Button variant="outline" label={t('courtAdmin.hit.keepAndSave')} {...choose(false)} />}
        </>
      }
    >
      <Text tone="secondary">{t(EXPLANATIONS[cause])}</Text>
      {mayKeep && <TextField label={t('common.optionalReason')} {...form.field('reason')} />}
      {/* A keyboard can scroll only what holds something to focus. */}
      <Column gap="sm" tabIndex={0}>
        {hit.bookings.map(({ id, owner, courtName, start, end }) => (
          <PersonRow key={id} person={owner} detail={`${courtName} · ${span(start, end)}`} />
        ))}
      </Column>
      {notShown > 0 && (
        <Text tone="muted" center>
          {t('courtAdmin.hit.more', { count: notShown })}
        </Text>
      )}
    </Sheet>
  );
}
