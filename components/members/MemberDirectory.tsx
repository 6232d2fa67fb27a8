import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { SuggestedMembers } from '@/components/connections/SuggestedMembers';
import { ConnectedMark } from '@/components/people/ConnectedMark';
import { MemberRow } from '@/components/people/MemberRow';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHead } from '@/components/ui/SectionHead';
import { Skeleton } from '@/components/ui/Skeleton';
import { Strip } from '@/components/ui/Strip';
import { useDirectory } from '@/lib/hooks/useDirectory';
import { useText } from '@/lib/i18n';
import { LEVELS } from '@/types/constants';
import type { Level } from '@/types/people';

/** The club's members with search and filters. It scrolls itself, under `header`. */
export function MemberDirectory({ header }: { header?: ReactNode }) {
  const { t } = useText();
  const [q, setQuery] = useState('');
  const [level, setLevel] = useState<Level>();
  const [connected, setConnected] = useState(false);
  const members = useDirectory({ q, level, connected });
  const isBrowsing = q.trim() === '' && !level && !connected;
  const inviteToClub = { label: t('social.links.title'), onPress: () => router.push('/invite-link') };

  return (
    <PagedList
      query={members}
      keyOf={({ user }) => user.id}
      skeleton={<Skeleton shape="row" count={6} />}
      header={
        <>
          {header}
          <SearchField label={t('social.directory.search')} onSearch={setQuery} />
          <Strip>
            <Chip
              icon="people"
              label={t('social.directory.onlyConnections')}
              selected={connected}
              onPress={() => setConnected(!connected)}
            />
            {LEVELS.map((option) => (
              <Chip
                key={option}
                label={t(`common.levels.${option}`)}
                selected={option === level}
                onPress={() => setLevel(option === level ? undefined : option)}
              />
            ))}
          </Strip>
          {isBrowsing && (
            <>
              <SuggestedMembers />
              <SectionHead title={t('social.directory.everyone')} action={inviteToClub} />
            </>
          )}
        </>
      }
      empty={
        <EmptyState
          icon="search"
          title={t('social.directory.emptyTitle')}
          message={t('social.directory.emptyMessage')}
          action={inviteToClub}
        />
      }
      renderItem={(member) => (
        <MemberRow
          member={member}
          trailing={
            <Row>
              {member.role === 'admin' && <Badge label={t('common.admin')} tone="muted" />}
              {member.connected && <ConnectedMark />}
            </Row>
          }
        />
      )}
    />
  );
}
