import { router } from 'expo-router';

import { AccountExits } from '@/components/account/AccountExits';
import { LanguageChips } from '@/components/account/LanguageChips';
import { AccentPicker } from '@/components/settings/AccentPicker';
import { PreferenceToggle } from '@/components/settings/PreferenceToggle';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { Card } from '@/components/ui/Card';
import { MenuRow, MenuGroup } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHead } from '@/components/ui/SectionHead';
import { useMe } from '@/lib/hooks/useMe';
import { useSettingsPagesAhead } from '@/lib/hooks/useScreensAhead';
import { useText } from '@/lib/i18n';
import { useCurrentClub } from '@/store/useCurrentClub';

export default function SettingsScreen() {
  const { t } = useText();
  const { user } = useMe();
  const club = useCurrentClub((current) => current.club);
  useSettingsPagesAhead();

  return (
    <Screen title={t('profile.settings')} backTo="/profile">
      <MenuGroup>
        <MenuRow
          icon="person-outline"
          label={t('profile.nameAndLevel')}
          detail={`${user.displayName} · ${t(`common.levels.${user.level}`)}`}
          onPress={() => router.push('/settings/profile')}
        />
        <MenuRow
          icon="notifications-outline"
          label={t('notifications.settings.title')}
          onPress={() => router.push('/settings/notifications')}
        />
        <MenuRow
          icon="key-outline"
          label={t(user.hasPassword ? 'profile.password.change' : 'profile.password.set')}
          onPress={() => router.push('/settings/password')}
        />
        <MenuRow
          icon={user.emailProven ? 'mail-outline' : 'mail-unread-outline'}
          label={t(user.emailProven ? 'profile.email.address' : 'profile.email.title')}
          detail={user.email}
          onPress={() => router.push('/settings/email')}
        />
        <MenuRow
          icon="swap-horizontal"
          label={t('profile.switchClub')}
          detail={club?.name}
          onPress={() => router.push('/clubs')}
        />
      </MenuGroup>

      <SectionHead title={t('profile.otherMembers')} />
      <Card>
        <PreferenceToggle
          label={t('profile.connectionsOnly')}
          hint={t('profile.connectionsOnlyHint')}
          saved={user.invitesFromConnectionsOnly}
          change={(invitesFromConnectionsOnly) => ({ invitesFromConnectionsOnly })}
        />
      </Card>
      {club && (
        <MenuRow icon="ban-outline" label={t('profile.blocked')} onPress={() => router.push('/blocked')} />
      )}

      <SectionHead title={t('profile.appearance')} />
      <LanguageChips />
      <ThemePicker />
      <AccentPicker />

      <SectionHead title={t('profile.about')} />
      <MenuGroup>
        <MenuRow
          icon="download-outline"
          label={t('deletion.download')}
          onPress={() => router.push('/settings/data')}
        />
        <MenuRow
          icon="lock-closed-outline"
          label={t('account.privacy')}
          onPress={() => router.push('/privacy')}
        />
        <MenuRow
          icon="document-text-outline"
          label={t('account.terms')}
          onPress={() => router.push('/terms')}
        />
      </MenuGroup>

      <SectionHead title={t('profile.account')} />
      <AccountExits offersLeave />
    </Screen>
  );
}
