import { type Href, router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import { AUDITED_FIELDS, type AuditEntry, type FieldChange } from '@/types/audit';

function subjectPage({ params, names }: AuditEntry): Href | null {
  if (params.matchId) return `/match/${params.matchId}`;
  if (params.bookingId) return `/booking/${params.bookingId}`;
  if (names.event) return `/event/${params.eventId}`;
  return names.news ? `/news/${params.newsId}` : null;
}

/** What an entry changed, a line for each thing. */
function useDetails({ action, params, changes }: AuditEntry) {
  const { t } = useText();
  const { dateTime } = useClubTime();
  const labelOf = ({ field }: FieldChange) => t(`admin.audit.fields.${field}`);
  const shown = (change: FieldChange, side: 'from' | 'to') => {
    const value = change[side];
    if (typeof value === 'boolean') return t(value ? 'admin.audit.yes' : 'admin.audit.no');
    if (value === undefined || value === null || value === '') return t('admin.audit.none');
    return AUDITED_FIELDS[change.field] === 'time' ? dateTime(String(value)) : String(value);
  };

  const named = changes?.filter(({ field }) => AUDITED_FIELDS[field] === 'name') ?? [];
  const lines = (changes ?? [])
    .filter((change) => !named.includes(change))
    .map((change) =>
      t('admin.audit.change', {
        field: labelOf(change),
        from: shown(change, 'from'),
        to: shown(change, 'to'),
      }),
    );
  if (named.length > 0) lines.push(t('admin.audit.changed', { fields: named.map(labelOf).join(', ') }));
  if (params.formerStart) lines.push(t('admin.audit.moved', { time: dateTime(params.formerStart) }));
  const { count = 1 } = params;
  if (action === 'member.rated') lines.push(t('admin.audit.rating', { count }));
  else if (count > 1) lines.push(t('admin.audit.count', { count }));
  return lines;
}

export function AuditCard({ entry }: { entry: AuditEntry }) {
  const { t, nameOf } = useText();
  const { dayTime, dateTime } = useClubTime();
  const { action, params, names, reason, createdAt } = entry;
  const details = useDetails(entry);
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
        {details.map((line) => (
          <FactRow key={line} icon="swap-horizontal-outline" text={line} />
        ))}
        {reason ? <FactRow icon="chatbox-outline" text={reason} /> : null}
        <FactRow icon="shield-outline" text={`${nameOf(names.actor)} · ${dayTime(createdAt)}`} />
      </Card>
    </View>
  );
}
