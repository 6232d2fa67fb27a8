import { router } from 'expo-router';

import { MenuRow } from '@/components/ui/MenuRow';
import { signOut } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { useCurrentClub } from '@/store/useCurrentClub';

/** The ways out, mildest first. */
export function AccountExits({ offersLeave }: { offersLeave?: boolean }) {
  const { t } = useText();
  const club = useCurrentClub((current) => current.club);
  return (
    <>
      <MenuRow icon="log-out-outline" label={t('account.signOut')} onPress={signOut} />
      {offersLeave && club && (
        <MenuRow
          danger
          icon="exit-outline"
          label={t('account.leaveClub')}
          detail={club.name}
          onPress={() => router.push('/leave-club')}
        />
      )}
      <MenuRow
        danger
        icon="trash-outline"
        label={t('account.deleteAccount')}
        onPress={() => router.push('/delete-account')}
      />
    </>
  );
}
