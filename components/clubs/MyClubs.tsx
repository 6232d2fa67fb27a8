import { MenuRow, MenuGroup } from '@/components/ui/MenuRow';
import { SectionHead } from '@/components/ui/SectionHead';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { useCurrentClub } from '@/store/useCurrentClub';

import { enterClub, openRequest } from './enterClub';

const ICONS = {
  active: 'swap-horizontal',
  pending: 'hourglass-outline',
  rejected: 'close-circle-outline',
} as const;

/** The club switcher: every club that the user belongs to or has asked to join. */
export function MyClubs() {
  const { t } = useText();
  const currentId = useCurrentClub(({ club }) => club?.id);
  const rows = useMe().memberships.flatMap(({ clubId, clubName, status }) => {
    if (status === 'left') return [];
    const isCurrent = clubId === currentId;
    return (
      <MenuRow
        key={clubId}
        icon={isCurrent ? 'checkmark-circle' : ICONS[status]}
        label={clubName}
        detail={t(`account.clubs.status.${isCurrent ? 'current' : status}`)}
        onPress={() => (status === 'active' ? enterClub(clubId) : openRequest(clubId))}
      />
    );
  });
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHead title={t('account.clubs.mine')} />
      <MenuGroup>{rows}</MenuGroup>
    </>
  );
}
