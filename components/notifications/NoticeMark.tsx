import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { type TintTone, useTinted } from '@/components/ui/useTinted';
import { isUrgent } from '@/lib/rules/notices';
import { radius } from '@/lib/theme';
import type { Notification } from '@/types/notifications';

const GROUPS = {
  bookings: { icon: 'calendar', tone: 'accent' },
  invitations: { icon: 'mail', tone: 'partner' },
  matches: { icon: 'trophy', tone: 'success' },
  events: { icon: 'flag', tone: 'partner' },
  social: { icon: 'people', tone: 'muted' },
  club: { icon: 'megaphone', tone: 'muted' },
} satisfies Record<string, { icon: IconName; tone: TintTone }>;

/** By the first word of the notice's type. The rest are the club's. */
const GROUP_OF: Record<string, keyof typeof GROUPS> = {
  booking: 'bookings',
  session: 'bookings',
  slot: 'bookings',
  courts: 'bookings',
  invitation: 'invitations',
  agreedMatch: 'invitations',
  match: 'matches',
  result: 'matches',
  rotation: 'matches',
  event: 'events',
  team: 'social',
  connection: 'social',
};

const CALLED_OFF = /\.(cancelled|removed|closed|calledOff|voided|teamWithdrawn)/;

/** A notice's group gives its icon and colour. What is called off, and urgent news, is red. */
export function lookOf({ type, params }: Notification) {
  const group = GROUP_OF[type.slice(0, type.indexOf('.'))] ?? 'club';
  const isAlarming = CALLED_OFF.test(type) || (type === 'news.published' && isUrgent(type, params));
  return { group, icon: GROUPS[group].icon, tone: isAlarming ? ('danger' as const) : GROUPS[group].tone };
}

export function NoticeMark({ icon, tone }: { icon: IconName; tone: TintTone }) {
  return (
    <View style={[styles.disc, useTinted(tone)]}>
      <Icon name={icon} size={18} tone={tone === 'muted' ? 'secondary' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
