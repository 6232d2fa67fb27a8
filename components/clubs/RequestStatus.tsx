import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWithdrawRequest } from '@/lib/hooks/useMemberships';
import { useText } from '@/lib/i18n';
import type { Me } from '@/types/account';

import { RequestDetails } from './RequestDetails';

export function RequestStatus({ request }: { request: Me['memberships'][number] }) {
  const { t } = useText();
  const withdraw = useWithdrawRequest();
  const state = request.status === 'rejected' ? 'rejected' : 'pending';
  const club = request.clubName;

  return (
    <>
      <EmptyState
        icon={state === 'rejected' ? 'close-circle-outline' : 'hourglass-outline'}
        title={t(`account.waiting.${state}.title`)}
        message={t(`account.waiting.${state}.message`, { club })}
      />
      {state === 'pending' && <RequestDetails request={request} />}
      <Button
        variant={state === 'rejected' ? 'accent' : 'outline'}
        icon="search"
        label={t('account.waiting.tryAnother')}
        onPress={() => router.dismissTo('/clubs')}
      />
      <ConfirmButton
        variant="outline"
        label={t('account.waiting.withdraw')}
        title={t('account.waiting.withdrawTitle')}
        message={t('account.waiting.withdrawMessage', { club })}
        confirmLabel={t('account.waiting.withdrawConfirm')}
        onConfirm={() => withdraw.mutateAsync({ clubId: request.clubId })}
      />
    </>
  );
}
