import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { quickAction } from '@/components/ui/quickAction';
import { toast } from '@/components/ui/Toast';
import { useEndConnection, useRequestConnection } from '@/lib/hooks/useConnections';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { ConnectionStatus } from '@/types/connections';
import type { Person } from '@/types/people';

interface Props {
  person: Person;
  status: Exclude<ConnectionStatus, 'connected'> | null;
}

/** Connect, withdraw, or accept and decline: whichever fits how the two stand. */
export function ConnectionButtons({ person, status }: Props) {
  const { t, nameOf } = useText();
  const request = useRequestConnection();
  const end = useEndConnection();
  const disabled = !useOnline() || request.isPending || end.isPending;
  const named = { name: nameOf(person) };

  const asking = {
    compact: true,
    disabled,
    loading: request.isPending,
    onPress: () =>
      quickAction(request.mutateAsync({ userId: person.id }), (connection) => {
        const connected = connection.status === 'connected';
        toast(t(connected ? 'social.connections.nowConnected' : 'social.connections.requestSent', named));
      }),
  };
  const ending = {
    compact: true,
    disabled,
    loading: end.isPending,
    onPress: () =>
      quickAction(end.mutateAsync({ userId: person.id }), () =>
        toast(
          t(status === 'sent' ? 'social.connections.withdrawn' : 'social.connections.declined', named),
          'muted',
        ),
      ),
  };

  if (status === 'received') {
    return (
      <Row equal>
        <Button
          {...ending}
          variant="outline"
          label={t('common.decline')}
          accessibilityLabel={t('social.connections.declineFrom', named)}
        />
        <Button
          {...asking}
          label={t('common.accept')}
          accessibilityLabel={t('social.connections.acceptFrom', named)}
        />
      </Row>
    );
  }
  return status === 'sent' ? (
    <Button
      key="withdraw"
      {...ending}
      variant="outline"
      label={t('social.connections.withdraw')}
      accessibilityLabel={t('social.connections.withdrawTo', named)}
    />
  ) : (
    <Button
      key="connect"
      {...asking}
      variant="partner"
      icon="person-add"
      label={t('social.connections.connect')}
      accessibilityLabel={t('social.connections.connectWith', named)}
    />
  );
}
