import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ConnectionButtons } from '@/components/connections/ConnectionButtons';
import { SuggestedMembers } from '@/components/connections/SuggestedMembers';
import { MemberPicker } from '@/components/people/MemberPicker';
import { MemberRow } from '@/components/people/MemberRow';
import { openMember } from '@/components/people/openMember';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useConnections } from '@/lib/hooks/useConnections';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { connectionStatusSchema } from '@/types/connections';

const TABS = ['connected', 'received', 'sent'] as const;

export default function ConnectionsScreen() {
  const { t, nameOf } = useText();
  const status = connectionStatusSchema.catch('connected').parse(useLocalSearchParams().status);
  const connections = useConnections(status);
  const waiting = useConnections('received').items.length;
  const myId = useMe().user.id;
  const [finding, setFinding] = useState(false);
  const find = { label: t('social.connections.findMembers'), onPress: () => setFinding(true) };

  return (
    <Screen
      title={t('social.connections.title')}
      scroll={false}
      backTo="/profile"
      actions={<IconButton icon="search" {...find} />}
    >
      <PagedList
        query={connections}
        keyOf={({ user }) => user.id}
        header={
          <Segments
            label={t('social.connections.title')}
            value={status}
            onChange={(next) => router.setParams({ status: next })}
            options={TABS.map((value) => ({
              value,
              label:
                t(`social.connections.${value}`) + (value === 'received' && waiting ? ` (${waiting})` : ''),
            }))}
          />
        }
        empty={
          <Column>
            <EmptyState
              icon="people-outline"
              title={t(`social.connections.empty.${status}`)}
              message={t('social.connections.emptyMessage')}
              action={find}
            />
            <SuggestedMembers />
          </Column>
        }
        renderItem={(connection) => (
          <MemberRow
            member={connection}
            trailing={
              connection.status === 'connected' && (
                <IconButton
                  icon="flash"
                  tone="accent"
                  label={t('social.connections.invite', { name: nameOf(connection.user) })}
                  onPress={() => router.push({ pathname: '/invite', params: { userId: connection.user.id } })}
                />
              )
            }
            actions={
              connection.status !== 'connected' && (
                <ConnectionButtons
                  key={connection.user.id}
                  person={connection.user}
                  status={connection.status}
                />
              )
            }
          />
        )}
      />
      <MemberPicker
        visible={finding}
        title={find.label}
        excludeIds={[myId]}
        onPick={([member]) => member && openMember(member.user.id)}
        onClose={() => setFinding(false)}
      />
    </Screen>
  );
}
