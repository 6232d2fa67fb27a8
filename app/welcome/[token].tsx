import { useLocalSearchParams } from 'expo-router';

import { ClubInvitation } from '@/components/clubs/ClubInvitation';
import { WelcomeChoices } from '@/components/clubs/WelcomeChoices';
import { EmptyState } from '@/components/ui/EmptyState';
import { startOver } from '@/components/ui/navigation';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useWelcome } from '@/lib/hooks/useRoster';
import { useText } from '@/lib/i18n';

/** Where the link in a roster's mail leads. */
export default function WelcomeScreen() {
  const { t } = useText();
  const { token } = useLocalSearchParams<{ token: string }>();
  const welcome = useWelcome(token);
  const hasEnded = welcome.error?.problem.code === 'not_found';

  return (
    <Screen title={t('account.welcome.title')}>
      {hasEnded ? (
        <EmptyState
          icon="mail-open-outline"
          title={t('account.welcome.gone')}
          message={t('account.welcome.goneHint')}
          action={{ label: t('account.welcome.toApp'), onPress: () => startOver('/') }}
        />
      ) : (
        <QueryView query={welcome}>
          {(offer) => (
            <ClubInvitation club={offer} lead={t('account.welcome.waits')}>
              <WelcomeChoices token={token} welcome={offer} />
            </ClubInvitation>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
