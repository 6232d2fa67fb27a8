import { PushBanner } from '@/components/notifications/PushBanner';
import { PreferenceToggle } from '@/components/settings/PreferenceToggle';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { notificationPrefsSchema } from '@/types/notifications';

export default function NotificationSettingsScreen() {
  const { t } = useText();
  const { notificationPrefs } = useMe().user;
  return (
    <Screen title={t('notifications.settings.title')} backTo="/settings">
      <PushBanner />
      {notificationPrefsSchema.keyof().options.map((kind) => (
        <Card key={kind}>
          <PreferenceToggle
            label={t(`notifications.settings.${kind}.label`)}
            hint={t(`notifications.settings.${kind}.hint`)}
            saved={notificationPrefs[kind]}
            change={(value) => ({ notificationPrefs: { [kind]: value } })}
          />
        </Card>
      ))}
      <Text variant="small" tone="muted">
        {t('notifications.settings.intro')}
      </Text>
    </Screen>
  );
}
