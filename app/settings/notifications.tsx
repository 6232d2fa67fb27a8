import { CalendarFeed } from '@/components/calendar/CalendarFeed';
import { ReachSettings } from '@/components/notifications/ReachSettings';
import { PreferenceToggle } from '@/components/settings/PreferenceToggle';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';
import { useReach } from '@/lib/hooks/useAlertSetup';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { notificationPrefsSchema } from '@/types/notifications';

const TOPICS = notificationPrefsSchema.keyof().exclude(['email']).options;

export default function NotificationSettingsScreen() {
  const { t } = useText();
  const { notificationPrefs } = useMe().user;
  return (
    <Screen title={t('notifications.settings.title')} backTo="/settings">
      <SectionHead title={t('notifications.reach.title')} />
      <QueryView query={useReach()}>{(reach) => <ReachSettings reach={reach} />}</QueryView>

      <SectionHead title={t('notifications.reach.topics')} />
      <Card>
        {TOPICS.map((topic) => (
          <PreferenceToggle
            key={topic}
            label={t(`notifications.settings.${topic}.label`)}
            hint={t(`notifications.settings.${topic}.hint`)}
            saved={notificationPrefs[topic]}
            change={(value) => ({ notificationPrefs: { [topic]: value } })}
          />
        ))}
      </Card>
      <Text variant="caption" tone="muted">
        {t('notifications.settings.intro')}
      </Text>

      <SectionHead title={t('notifications.calendar.title')} />
      <CalendarFeed />
    </Screen>
  );
}
