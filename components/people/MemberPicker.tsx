import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDirectory } from '@/lib/hooks/useDirectory';
import { useText } from '@/lib/i18n';
import { space } from '@/lib/theme';
import type { Member } from '@/types/members';

import { ConnectedMark } from './ConnectedMark';
import { MemberRow } from './MemberRow';

interface Props {
  visible: boolean;
  title: string;
  /** Called before `onClose`, with at least one member. */
  onPick: (members: Member[]) => void;
  onClose: () => void;
  /** How many may be picked. With 1, a tap picks and closes. */
  max?: number;
  /** Members to leave out, such as those already chosen. */
  excludeIds?: string[];
  /** Leaves out the caller, and members who are blocked or take no invitations from them. */
  inviting?: boolean;
}

/** A sheet to search the members, with connections and recent fellow players first. */
export function MemberPicker({ visible, ...picker }: Props) {
  // Mounted afresh each time, so it loads nothing while closed and starts empty.
  return visible ? <OpenPicker {...picker} /> : null;
}

function OpenPicker({ title, onPick, onClose, max = 1, excludeIds = [], inviting }: Omit<Props, 'visible'>) {
  const { t } = useText();
  const [q, setQuery] = useState('');
  const [picked, setPicked] = useState<Member[]>([]);
  const directory = useDirectory({ q, order: 'familiar', invitable: inviting });
  const data = directory.data?.filter(({ user }) => !excludeIds.includes(user.id));
  const isPicked = (member: Member) => picked.some(({ user }) => user.id === member.user.id);

  function finish(members: Member[]) {
    onPick(members);
    onClose();
  }

  function toggle(member: Member) {
    if (max === 1) finish([member]);
    else if (isPicked(member)) setPicked(picked.filter(({ user }) => user.id !== member.user.id));
    else setPicked([...picked, member]);
  }

  const label = picked.length === 0 ? t('common.choose') : t('social.picker.done', { count: picked.length });
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      scroll={false}
      footer={
        max > 1 && <Button label={label} disabled={picked.length === 0} onPress={() => finish(picked)} />
      }
    >
      <View style={styles.search}>
        <SearchField label={t('social.directory.search')} onSearch={setQuery} />
      </View>
      <PagedList
        query={{ ...directory, data }}
        keyOf={({ user }) => user.id}
        skeleton={<Skeleton shape="row" count={6} />}
        empty={<EmptyState icon="search" title={t('social.directory.emptyTitle')} />}
        renderItem={(member) => (
          <MemberRow
            member={member}
            selected={max > 1 ? isPicked(member) : undefined}
            disabled={picked.length === max && !isPicked(member)}
            onPress={() => toggle(member)}
            trailing={member.connected && <ConnectedMark />}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
