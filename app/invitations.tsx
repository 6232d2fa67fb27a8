import { router, useLocalSearchParams } from 'expo-router';

import { InvitationList } from '@/components/invitations/InvitationList';
import { TeamInvites } from '@/components/teams/TeamInvites';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useInvitation } from '@/lib/hooks/useInvitations';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { currentSince } from '@/lib/rules/invitations';

const BOXES = ['received', 'sent'] as const;

export default function InvitationsScreen() {
  const { t } = useText();
  const params = useLocalSearchParams<{ box?: string; invitationId?: string }>();
  const focus = useInvitation(params.invitationId).data;
  const myId = useMe().user.id;
  const now = useNow();
  const box = BOXES.find((name) => name === params.box) ?? (focus?.from.id === myId ? 'sent' : 'received');
  const startEarlier = focus !== undefined && focus.start <= currentSince(now);

  return (
    <Screen
      title={t('social.invitations.title')}
      scroll={false}
      footer={
        <Button
          icon="add"
          label={t('social.invitations.new')}
          disabled={!useOnline()}
          onPress={() => router.push('/invite')}
        />
      }
    >
      <InvitationList
        key={String(startEarlier)}
        box={box}
        focusId={focus?.id}
        startEarlier={startEarlier}
        header={
          <>
            <Segments
              label={t('social.invitations.title')}
              value={box}
              onChange={(next) => router.setParams({ box: next })}
              options={BOXES.map((value) => ({ value, label: t(`social.invitations.${value}`) }))}
            />
            {box === 'received' && <TeamInvites />}
          </>
        }
      />
    </Screen>
  );
}
