import { router } from 'expo-router';

import { ConnectionButtons } from '@/components/connections/ConnectionButtons';
import { UnblockButton } from '@/components/safety/UnblockButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import type { MemberProfile } from '@/types/connections';
import type { Invitation } from '@/types/invitations';

/** What the viewer can do with another member: connect and invite, or lift their block. */
export function MemberActions({
  member: { user, connection, blocked, invitable },
}: {
  member: MemberProfile;
}) {
  const { t } = useText();
  const disabled = !useOnline() || !invitable;
  const invite = (kind: Invitation['kind']) =>
    router.push({ pathname: '/invite', params: { kind, userId: user.id } });

  if (blocked) {
    return (
      <Column gap="sm">
        <Notice tone="danger" icon="ban" message={t('social.profile.youBlocked')} />
        <UnblockButton person={user} />
      </Column>
    );
  }
  const connecting = connection !== 'connected' && <ConnectionButtons person={user} status={connection} />;
  return (
    <Column gap="sm">
      {connection === 'received' ? (
        <Card title={t('social.connections.wantsToConnect')} highlight="partner">
          {connecting}
        </Card>
      ) : (
        connecting
      )}
      {!invitable && <Notice tone="muted" message={t('social.profile.notInvitable')} />}
      <Button
        icon="flash"
        label={t('social.profile.inviteToMatch')}
        disabled={disabled}
        onPress={() => invite('match')}
      />
      <Button
        variant="outline"
        icon="people-outline"
        label={t('social.profile.inviteToSession')}
        disabled={disabled}
        onPress={() => invite('session')}
      />
    </Column>
  );
}
