import { toast } from '@/components/ui/Toast';
import { shareLink } from '@/lib/device/sharing';
import { currentText } from '@/lib/i18n';

/** Opens the share sheet, or says that the link was copied where there is none. */
export async function shareAddress(url: string, message: string) {
  if ((await shareLink({ url, message })) === 'copied') toast(currentText().t('social.links.copied'));
}
