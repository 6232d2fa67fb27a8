import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { enterClub, openRequest } from '@/components/clubs/enterClub';
import { Button } from '@/components/ui/Button';
import { startOver } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAdmission } from '@/lib/hooks/useMe';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';
import { useCurrentClub } from '@/store/useCurrentClub';
import { useJoinWish } from '@/store/useJoinWish';
import type { LinkPreview } from '@/types/inviteLinks';

import { useJoining } from './useJoining';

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
  const joining = useJoining(token, clubName);
  const next = `/join/${token}`;

  function getIn(pathname: '/sign-up' | '/sign-in') {
    useJoinWish.setState({ wish: { token, clubName } });
    router.push({ pathname, params: { next } });
  }

  const join = (variant: 'accent' | 'outline', label: string) => (
    <Button
      pill
      variant={variant}
      label={label}
      disabled={!online}
      loading={joining.isPending}
      onPress={joining.join}
    />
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
        {state === 'open' && join('outline', t('social.join.useLink'))}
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
          onPress={() =>
            admission === 'signedOut'
              ? startOver({ pathname: '/sign-in', params: { next: '/clubs' } })
              : router.push('/clubs')
          }
        />
      </>
    );
  }

  return (
    <>
      {admission === 'signedOut' ? (
        <>
          {lead(t('social.join.signedOut'))}
          <Button pill label={t('social.join.signUp')} onPress={() => getIn('/sign-up')} />
          <Button pill variant="outline" label={t('social.join.signIn')} onPress={() => getIn('/sign-in')} />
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
