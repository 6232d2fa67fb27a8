import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { enterClub, openRequest } from '@/components/clubs/enterClub';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { startOver } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useFollowInviteLink } from '@/lib/hooks/useInviteLinks';
import { useAdmission } from '@/lib/hooks/useMe';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { useCurrentClub } from '@/store/useCurrentClub';
import type { LinkPreview } from '@/types/inviteLinks';

interface Props {
  token: string;
  link: LinkPreview;
}

/** What someone who holds a link can do, given the link's state and where they stand with the club. */
export function JoinChoices({ token, link: { clubId, clubName, state } }: Props) {
  const { t } = useText();
  const admission = useAdmission();
  const online = useOnline();
  const status = useCurrentClub(({ me }) => me?.memberships.find((one) => one.clubId === clubId)?.status);
  const follow = useFollowInviteLink();
  const next = `/join/${token}`;

  function joined(outcome: { status: string }) {
    if (outcome.status !== 'active') return;
    toast(t('social.join.welcome', { club: clubName }));
    startOver('/');
  }

  const join = (variant: 'accent' | 'outline', label: string) => (
    <>
      <FormError problem={follow.error?.problem} />
      <Button
        pill
        variant={variant}
        label={label}
        disabled={!online}
        loading={follow.isPending}
        onPress={() => follow.mutate({ token }, { onSuccess: joined })}
      />
    </>
  );
  const lead = (message: string) => (
    <Text tone="secondary" center>
      {message}
    </Text>
  );

  if (admission === 'loading') return <Skeleton shape="row" count={2} />;
  if (status === 'active') {
    return (
      <>
        <Notice tone="success" message={t('social.join.member')} />
        <Button pill label={t('social.join.openClub')} onPress={() => enterClub(clubId)} />
      </>
    );
  }
  if (status === 'pending') {
    return (
      <>
        <Notice icon="hourglass-outline" message={t('social.join.pending')} />
        <Button pill label={t('social.join.seeRequest')} onPress={() => openRequest(clubId)} />
        {state === 'open' && !follow.isSuccess && join('outline', t('social.join.useLink'))}
      </>
    );
  }
  if (state !== 'open') {
    return (
      <>
        <Notice tone="danger" message={t(`errors.link_${state}`)} />
        <Button
          pill
          variant="outline"
          label={t('social.join.findClub')}
          onPress={() => router.push('/clubs')}
        />
      </>
    );
  }

  return (
    <>
      {admission === 'signedOut' ? (
        <>
          {lead(t('social.join.signedOut'))}
          <Button
            pill
            label={t('social.join.signUp')}
            onPress={() => router.push({ pathname: '/sign-up', params: { next } })}
          />
          <Button
            pill
            variant="outline"
            label={t('social.join.signIn')}
            onPress={() => router.push({ pathname: '/sign-in', params: { next } })}
          />
        </>
      ) : (
        <>
          {lead(t('social.join.ready'))}
          {join('accent', t('social.join.join'))}
          <Button pill variant="outline" label={t('social.join.notNow')} onPress={() => startOver('/')} />
        </>
      )}
      {Platform.OS === 'web' && (
        <Button
          variant="plain"
          icon="phone-portrait-outline"
          label={t('social.join.openApp')}
          onPress={() => openURL(`${Constants.expoConfig?.scheme}:/${next}`)}
        />
      )}
    </>
  );
}
