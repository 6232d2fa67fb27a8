import { openMember } from '@/components/people/openMember';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Layout';
import { PersonRow } from '@/components/ui/PersonRow';
import { quickAction } from '@/components/ui/quickAction';
import { Text } from '@/components/ui/Text';
import { useChangeMember } from '@/lib/hooks/useAdmin';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useOnline } from '@/lib/hooks/useOnline';
import { useCloseReport } from '@/lib/hooks/useSafety';
import { useText } from '@/lib/i18n';
import type { Report } from '@/types/safety';

export function ReportCard({ report }: { report: Report }) {
  const { t, nameOf } = useText();
  const { dayTime } = useClubTime();
  const disabled = !useOnline();
  const close = useCloseReport();
  const remove = useChangeMember();
  const { about, from, stillMember } = report;
  const closeReport = () => quickAction(close.mutateAsync({ reportId: report.id }));

  return (
    <Card
      actions={
        !report.closedAt && (
          <Row equal>
            {stillMember && (
              <ConfirmButton
                compact
                label={t('social.reports.remove')}
                title={t('social.reports.removeTitle', { name: nameOf(about) })}
                message={t('social.reports.removeMessage')}
                onConfirm={() => remove.mutateAsync({ userId: about.id, status: 'left' }).then(closeReport)}
              />
            )}
            <Button
              compact
              label={t('social.reports.close')}
              disabled={disabled}
              loading={close.isPending}
              onPress={closeReport}
            />
          </Row>
        )
      }
    >
      <PersonRow
        plain
        person={about}
        onPress={stillMember ? () => openMember(about.id) : undefined}
        trailing={!stillMember && <Badge label={t('social.reports.left')} tone="muted" />}
      />
      <Text>{report.reason}</Text>
      <Text variant="caption" tone="muted">
        {t('social.reports.by', { name: nameOf(from), when: dayTime(report.createdAt) })}
      </Text>
    </Card>
  );
}
