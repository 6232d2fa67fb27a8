import type { ComponentProps, ReactNode } from 'react';

import { Clashes } from '@/components/ui/Clashes';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/Toast';
import { useSettingsChange } from '@/lib/hooks/useCourtAdmin';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import type { ClubSettings } from '@/types/clubs';

import { BookingsHitSheet } from './BookingsHitSheet';

interface Props<Name extends string> extends ComponentProps<typeof Clashes<Name>> {
  title: string;
  form: ComponentProps<typeof Clashes<Name>>['form'] &
    ComponentProps<typeof SaveFooter>['form'] & {
      isDirty: boolean;
      markSaved: () => void;
      submit: (save: (changes: Partial<ClubSettings>) => unknown) => unknown;
    };
  children: ReactNode;
}

/** A form of club settings. Saving it first shows the bookings that would no longer fit. */
export function SettingsScreen<Name extends string>({ title, form, children, ...clashes }: Props<Name>) {
  const { t } = useText();
  const clubId = useClub().id;
  const change = useSettingsChange(() => {
    form.markSaved();
    toast(t('common.saved'));
  });
  const save = () => form.submit((changes) => change.start({ clubId, ...changes }));

  return (
    <Screen
      title={title}
      backTo="/admin"
      unsaved={form.isDirty}
      footer={
        <>
          <Clashes form={form} {...clashes} />
          <SaveFooter label={t('common.save')} form={form} long disabled={!form.isDirty} onPress={save} />
        </>
      }
    >
      {children}
      {change.waiting && <BookingsHitSheet waiting={change.waiting} cause="hours" />}
    </Screen>
  );
}
