import { type Href, router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import type { AuditEntry } from '@/types/audit';

function subjectPage({ params, names }: AuditEntry): Href | null {
  if (params.matchId) return `/match/${params.matchId}`;
  if (params.bookingId) return `/booking/${params.bookingId}`;
  if (names.event) return `/event/${params.eventId}`;
  return names.news ? `/news/${params.newsId}` : null;
}

export function AuditCard({ entry }: { entry: AuditEntry }) {
  const { t, nameOf } = useText();
  const { dayTime, dateTime } = useClubTime();
  const { action, params, names, reason, createdAt } = entry;
  const page = subjectPage(entry);
  const subject = [
    params.userId && nameOf(names.user),
    names.court,
    names.event,
    names.news,
    params.start && dateTime(params.start),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    // A keyboard can scroll only what holds something to focus.
    <View tabIndex={page ? undefined : 0}>
      <Card title={t(`admin.audit.actions.${action}`)} onPress={page ? () => router.push(page) : undefined}>
        {subject !== '' && <FactRow icon="pricetag-outline" tone="text" text={subject} />}
        {reason ? <FactRow icon="chatbox-outline" text={reason} /> : null}
        <FactRow icon="shield-outline" text={`${nameOf(names.actor)} · ${dayTime(createdAt)}`} />
      </Card>
    </View>
  );
}
