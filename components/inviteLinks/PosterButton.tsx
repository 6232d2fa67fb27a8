import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/Toast';
import { printPage } from '@/lib/device/printing';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { webAddressOf } from '@/lib/hooks/useInviteLinks';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

import { posterPage } from './posterPage';

export function PosterButton({ address, expiresAt }: { address: string; expiresAt: string }) {
  const { t, language } = useText();
  const { dateTime } = useClubTime();
  const { name, logoUrl } = useClub();

  const print = () =>
    printPage(
      posterPage({
        language,
        address,
        clubName: name,
        logoAddress: logoUrl && webAddressOf(logoUrl),
        headline: t('social.links.posterHeadline'),
        steps: t('social.links.posterSteps'),
        validity: t('social.links.validUntil', { when: dateTime(expiresAt) }),
      }),
    ).catch(() => toast(t('social.links.posterFailed'), 'danger'));

  return (
    <Button compact variant="outline" icon="print-outline" label={t('social.links.poster')} onPress={print} />
  );
}
