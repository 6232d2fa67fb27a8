import { Card } from '@/components/ui/Card';
import { quickAction } from '@/components/ui/quickAction';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useMe } from '@/lib/hooks/useMe';
import { useShareEmail } from '@/lib/hooks/useMemberships';
import { useText } from '@/lib/i18n';

/** Which clubs' admins may see the member's address. */
export function AddressSharing() {
  const { t } = useText();
  const share = useShareEmail();
  const clubs = useMe().memberships.filter(({ status }) => status === 'active' || status === 'pending');
  const saving = share.isPending ? share.variables : undefined;
  if (clubs.length === 0) return null;
  return (
    <Card title={t('account.request.share')}>
      {clubs.map(({ clubId, clubName, shareEmail }) => (
        <ToggleRow
          key={clubId}
          label={clubName}
          value={saving?.clubId === clubId ? saving.shareEmail : shareEmail}
          onChange={(wanted) => quickAction(share.mutateAsync({ clubId, shareEmail: wanted }))}
        />
      ))}
      <Text variant="caption" tone="muted">
        {t('account.request.shareHint')}
      </Text>
    </Card>
  );
}
