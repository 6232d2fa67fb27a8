import { useEffect } from 'react';

import { toast } from '@/components/ui/Toast';
import { currentText } from '@/lib/i18n';
import { useCurrentClub } from '@/store/useCurrentClub';

/** Says why the club's screens have gone, when the membership ends while they are open. */
export function useWordOfRemoval() {
  useEffect(
    () =>
      useCurrentClub.subscribe(({ me }, { club }) => {
        const hasEnded = me?.memberships.some(
          ({ clubId, status }) => clubId === club?.id && status === 'left',
        );
        if (hasEnded) toast(currentText().t('account.clubs.removed', { club: club?.name }), 'muted');
      }),
    [],
  );
}
