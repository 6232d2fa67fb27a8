import { router, useLocalSearchParams } from 'expo-router';

import { JoinRequests } from '@/components/admin/JoinRequests';
import { MemberList } from '@/components/admin/MemberList';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useWaitingCounts } from '@/lib/hooks/useAdmin';
import { useText } from '@/lib/i18n';

export default function AdminMembersScreen() {
  const { t } = useText();
  const show = useLocalSearchParams().show === 'requests' ? 'requests' : 'members';
  const requests = useWaitingCounts().data?.requests;
  const header = (
    <Segments
      label={t('admin.pages.members')}
      options={[
        { value: 'members', label: t('admin.pages.members') },
        { value: 'requests', label: t('admin.tiles.requests') + (requests ? ` (${requests})` : '') },
      ]}
      value={show}
      onChange={(chosen) => router.setParams({ show: chosen })}
    />
  );
  return (
    <Screen title={t('admin.pages.members')} backTo="/admin" scroll={false}>
      {show === 'requests' ? <JoinRequests header={header} /> : <MemberList header={header} />}
    </Screen>
  );
}
