import { useLocalSearchParams } from 'expo-router';

import { MemberSessions } from '@/components/booking/MemberSessions';
import { MutualConnections } from '@/components/connections/MutualConnections';
import { MemberActions } from '@/components/members/MemberActions';
import { MemberHeader } from '@/components/members/MemberHeader';
import { MemberMenu } from '@/components/members/MemberMenu';
import { PlayerProgress } from '@/components/ranking/PlayerProgress';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useMemberProfile } from '@/lib/hooks/useDirectory';
import { refreshEverything } from '@/lib/hooks/useEndpoint';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

export default function MemberScreen() {
  const { t } = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useMemberProfile(id);
  const isOther = useMe().user.id !== id;
  const isGone = profile.error?.problem.code === 'not_found';

  return (
    <Screen
      title={t('social.profile.title')}
      backTo="/club"
      actions={isOther && !isGone && profile.data && <MemberMenu member={profile.data} />}
      onRefresh={refreshEverything}
    >
      {isGone ? (
        <EmptyState
          icon="person-outline"
          title={t('social.profile.goneTitle')}
          message={t('social.profile.goneMessage')}
        />
      ) : (
        <QueryView query={profile}>
          {(member) => (
            <>
              <MemberHeader member={member} />
              {isOther && <MemberActions member={member} />}
              {isOther && <MutualConnections people={member.mutualConnections} />}
              <MemberSessions userId={id} />
              <PlayerProgress userId={id} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
