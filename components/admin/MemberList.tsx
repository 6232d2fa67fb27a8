import { type ReactNode, useState } from 'react';

import { openMember } from '@/components/people/openMember';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow, MenuGroup } from '@/components/ui/MenuRow';
import { PagedList } from '@/components/ui/PagedList';
import { PersonRow } from '@/components/ui/PersonRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { type DirectoryFilters, useDirectory } from '@/lib/hooks/useDirectory';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import type { Member } from '@/types/members';

import { type MemberChange, MemberChangeDialog } from './MemberChangeDialog';
import { MemberFilters } from './MemberFilters';
import { SharedAddress } from './SharedAddress';

export function MemberList({ header }: { header: ReactNode }) {
  const { t } = useText();
  const { month } = useClubTime();
  const [q, setSearch] = useState('');
  const [filters, setFilters] = useState<DirectoryFilters>({});
  const members = useDirectory({ q, ...filters });
  const [chosen, setChosen] = useState<Member | null>(null);
  return (
    <>
      <PagedList
        query={members}
        keyOf={({ user }) => user.id}
        header={
          <>
            {header}
            <SearchField label={t('admin.members.search')} onSearch={setSearch} />
            <MemberFilters filters={filters} onChange={setFilters} />
          </>
        }
        renderItem={(member) => (
          <PersonRow
            person={member.user}
            detail={[
              t(`common.levels.${member.level}`),
              member.joinedAt && t('admin.members.since', { month: month(member.joinedAt) }),
            ]
              .filter(Boolean)
              .join(' · ')}
            trailing={member.role === 'admin' && <Badge label={t('common.admin')} />}
            onPress={() => setChosen(member)}
          />
        )}
        empty={<EmptyState icon="search" title={t('common.noResults')} />}
      />
      {chosen && <MemberSheet member={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { user, role } = member;
  const { t } = useText();
  const isMe = useMe().user.id === user.id;
  const [change, setChange] = useState<MemberChange | null>(null);
  const roleChange = role === 'admin' ? 'demote' : 'promote';

  function openProfile() {
    onClose();
    openMember(user.id);
  }

  return (
    <Sheet visible title={user.displayName} typedTitle onClose={onClose}>
      <SharedAddress member={member} />
      <MenuGroup>
        <MenuRow icon="person-outline" label={t('admin.members.profile')} onPress={openProfile} />
        <MenuRow
          icon="shield-outline"
          label={t(`admin.members.${roleChange}.action`)}
          onPress={() => setChange(roleChange)}
        />
        {!isMe && (
          <MenuRow
            danger
            icon="person-remove-outline"
            label={t('admin.members.remove.action')}
            onPress={() => setChange('remove')}
          />
        )}
      </MenuGroup>
      {change && (
        <MemberChangeDialog person={user} change={change} onDone={onClose} onClose={() => setChange(null)} />
      )}
    </Sheet>
  );
}
