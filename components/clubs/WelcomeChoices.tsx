import { router } from 'expo-router';

import { NameField } from '@/components/account/AccountFields';
import { LegalLinks } from '@/components/account/LegalLinks';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { startOver } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/lib/hooks/useForm';
import { signOut, startSession, switchClub, useAdmission } from '@/lib/hooks/useMe';
import { useAcceptWelcome, useJoinByWelcome } from '@/lib/hooks/useRoster';
import { useText } from '@/lib/i18n';
import { useCurrentClub } from '@/store/useCurrentClub';
import { useTypedEmail } from '@/store/useTypedEmail';
import { rosterEndpoints } from '@/types/endpoints/roster';
import type { Welcome } from '@/types/roster';

import { enterClub } from './enterClub';

interface Props {
  token: string;
  welcome: Welcome;
}

export function WelcomeChoices(props: Props) {
  const { t } = useText();
  const { email, state } = props.welcome;
  const admission = useAdmission();
  const signedInAs = useCurrentClub(({ me }) => me?.user.email);

  if (admission === 'loading') return <Skeleton count={1} />;
  if (admission === 'signedOut')
    return state === 'open' ? <Newcomer {...props} /> : <SignInFirst {...props} />;
  if (signedInAs === email) return <SignedIn {...props} />;
  return (
    <Notice
      message={t('account.welcome.someoneElse', { email })}
      action={{ label: t('account.signOut'), onPress: signOut }}
    />
  );
}

const nameInput = rosterEndpoints.accept.input.pick({ displayName: true });

function Newcomer({ token, welcome: { name, email, isNew, clubId } }: Props) {
  const { t, language } = useText();
  const accept = useAcceptWelcome();
  const form = useForm(nameInput, { displayName: name });
  const join = () =>
    form.submit(async ({ displayName }) => {
      const signIn = await accept.mutateAsync({ token, displayName, language });
      await startSession(signIn);
      await switchClub(clubId);
      startOver(signIn.passwordDropped ? '/settings/password?because=dropped&next=/' : '/');
    });

  return (
    <>
      {isNew && <NameField {...form.field('displayName')} />}
      <SaveFooter label={t('account.welcome.join')} form={form} onPress={join} />
      <Text variant="small" tone="muted" center>
        {t('account.welcome.as', { email })}
      </Text>
      {isNew && <LegalLinks />}
    </>
  );
}

function SignInFirst({ token, welcome: { email } }: Props) {
  const { t } = useText();
  function signIn() {
    useTypedEmail.setState({ email });
    router.push({ pathname: '/code', params: { next: `/welcome/${token}` } });
  }
  return (
    <>
      <Text tone="secondary" center>
        {t('account.welcome.signIn', { email })}
      </Text>
      <Button label={t('account.signIn')} onPress={signIn} />
    </>
  );
}

function SignedIn({ token, welcome: { state, clubId } }: Props) {
  const { t } = useText();
  const join = useJoinByWelcome();
  return (
    <>
      <FormError problem={join.error?.problem} />
      <Button
        label={t(state === 'used' ? 'account.welcome.open' : 'account.welcome.join')}
        loading={join.isPending}
        onPress={() => join.mutate({ token }, { onSuccess: () => enterClub(clubId) })}
      />
    </>
  );
}
