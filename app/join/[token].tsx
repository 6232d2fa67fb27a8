import { useLocalSearchParams } from 'expo-router';

import { ClubInvitation } from '@/components/clubs/ClubInvitation';
import { JoinChoices } from '@/components/inviteLinks/JoinChoices';
import { EmptyState } from '@/components/ui/EmptyState';
import { startOver } from '@/components/ui/navigation';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useLinkPreview } from '@/lib/hooks/useInviteLinks';
import { useText } from '@/lib/i18n';

export default function JoinScreen() {
  const { t } = useText();
  const { token } = useLocalSearchParams<{ token: string }>();
  const preview = useLinkPreview(token);
  const code = preview.error?.problem.code;

  return (
    <Screen title={t('social.join.title')}>
      {code === 'not_found' || code === 'invalid_input' ? (
        <EmptyState
          icon="unlink-outline"
          title={t('social.join.invalidTitle')}
          message={t('social.join.invalidMessage')}
          action={{ label: t('social.join.toApp'), onPress: () => startOver('/') }}
        />
      ) : (
        <QueryView query={preview}>
          {(link) => (
            <ClubInvitation club={link} lead={t('social.join.invitedTo')}>
              <JoinChoices token={token} link={link} />
            </ClubInvitation>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
