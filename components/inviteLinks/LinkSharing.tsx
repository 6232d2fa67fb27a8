import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { copyText } from '@/lib/device/clipboard';
import { webAddressOf } from '@/lib/hooks/useInviteLinks';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import type { InviteLink } from '@/types/inviteLinks';

import { PosterButton } from './PosterButton';
import { QrCode } from './QrCode';
import { shareAddress } from './shareAddress';

export function LinkSharing({ link: { token, expiresAt } }: { link: InviteLink }) {
  const { t } = useText();
  const club = useClub().name;
  const url = webAddressOf(`/join/${token}`);

  async function copy() {
    await copyText(url);
    toast(t('social.links.copied'));
  }

  return (
    <Column>
      <Text variant="heading" typed center>
        {club}
      </Text>
      <QrCode content={url} label={t('social.links.qrCode')} />
      <Text variant="small" tone="secondary" center>
        {t('social.links.lead')}
      </Text>
      <Text variant="caption" tone="muted" center selectable numberOfLines={1}>
        {url}
      </Text>
      <Column gap="sm">
        <Button
          compact
          icon="share-outline"
          label={t('social.links.share')}
          onPress={() => shareAddress(url, t('social.links.shareText', { club }))}
        />
        <Button compact variant="outline" icon="copy-outline" label={t('social.links.copy')} onPress={copy} />
        <PosterButton address={url} expiresAt={expiresAt} />
      </Column>
    </Column>
  );
}
