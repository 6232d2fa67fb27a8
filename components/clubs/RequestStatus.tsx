import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { startOver } from '@/components/ui/navigation';
import { useWithdrawRequest } from '@/lib/hooks/useMemberships';
import { useText } from '@/lib/i18n';
import type { Me } from '@/types/account';

export function RequestStatus({ request }: { request: Me['memberships'][number] }) {
  const { t } = useText();
  const withdraw = useWithdrawRequest();
  const [isAsking, setAsking] = useState(false);
  const state = request.status === 'rejected' ? 'rejected' : 'pending';
  const club = request.clubName;

  return (
    <>
      <EmptyState
        icon={state === 'rejected' ? 'close-circle-outline' : 'hourglass-outline'}
        title={t(`account.waiting.${state}.title`)}
        message={t(`account.waiting.${state}.message`, { club })}
      />
      <Button
        icon="search"
        label={t('account.waiting.tryAnother')}
        onPress={() => router.dismissTo('/clubs')}
      />
      <Button variant="outline" label={t('account.waiting.withdraw')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={isAsking}
        title={t('account.waiting.withdrawTitle')}
        message={t('account.waiting.withdrawMessage', { club })}
        confirmLabel={t('account.waiting.withdrawConfirm')}
        loading={withdraw.isPending}
        problem={withdraw.error?.problem}
        onConfirm={() =>
          withdraw.mutate({ clubId: request.clubId }, { onSuccess: () => startOver('/clubs') })
        }
        onClose={() => setAsking(false)}
      />
    </>
  );
}
