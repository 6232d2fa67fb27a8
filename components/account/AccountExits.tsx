import { router } from 'expo-router';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { MenuRow, MenuGroup } from '@/components/ui/MenuRow';
import { signOut, useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { useCurrentClub } from '@/store/useCurrentClub';

/** The ways out, mildest first. */
export function AccountExits({ offersLeave }: { offersLeave?: boolean }) {
  const { t } = useText();
  const club = useCurrentClub((current) => current.club);
  const { email } = useMe().user;
  const [isAsking, setAsking] = useState(false);
  return (
    <MenuGroup>
      <MenuRow icon="log-out-outline" label={t('account.signOut')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={isAsking}
        title={t('account.signOutQuestion')}
        message={t('account.signOutMessage', { email })}
        confirmLabel={t('account.signOut')}
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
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
    </MenuGroup>
  );
}
