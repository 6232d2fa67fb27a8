import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormError } from '@/components/ui/FormError';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useCreateInviteLink } from '@/lib/hooks/useInviteLinks';
import { useClub } from '@/lib/hooks/useMe';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';

const LIFETIMES = [1, 14, 90];

export function NewLinkCard({ onMade }: { onMade: () => void }) {
  const { t } = useText();
  const isAdmin = useClub().role === 'admin';
  const create = useCreateInviteLink();
  const [days, setDays] = useState(14);
  const [approves, setApproves] = useState(false);

  return (
    <Card title={t('social.links.noneTitle')} highlight="accent">
      <Text variant="small" tone="secondary">
        {t('social.links.noneMessage')}
      </Text>
      <ChipGroup
        label={t('social.links.lasts')}
        value={days}
        onChange={setDays}
        options={LIFETIMES.map((count) => ({ value: count, label: t('social.links.days', { count }) }))}
      />
      {isAdmin && (
        <ToggleRow
          label={t('social.links.approveInAdvance')}
          hint={t('social.links.approveHint')}
          value={approves}
          onChange={setApproves}
        />
      )}
      <FormError problem={create.error?.problem} />
      <Button
        icon="link"
        label={t('social.links.create')}
        disabled={!useOnline()}
        loading={create.isPending}
        onPress={() => create.mutate({ days, approves }, { onSuccess: onMade })}
      />
    </Card>
  );
}
