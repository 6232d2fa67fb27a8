import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';
import type { Progress } from '@/types/ranking';

export function HeadToHead({ progress: { user, headToHead } }: { progress: Progress }) {
  const { t } = useText();
  if (!headToHead) return null;
  const met = (['against', 'together'] as const).filter(
    (kind) => headToHead[kind].wins + headToHead[kind].losses > 0,
  );
  return (
    <Card title={t('matches.progress.headToHead')}>
      {met.map((kind) => (
        <Row key={kind} spread wrap>
          <Text tone="secondary">{t(`matches.progress.${kind}`, { name: user.displayName })}</Text>
          <Text variant="strong" tabular>
            {t('matches.progress.tally', headToHead[kind])}
          </Text>
        </Row>
      ))}
      {met.length === 0 && (
        <Text variant="small" tone="muted">
          {t('matches.progress.neverMet')}
        </Text>
      )}
    </Card>
  );
}
