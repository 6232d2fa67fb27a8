import { copyText } from './clipboard';
import type { SharedFile, SharedLink, ShareOutcome } from './sharingTypes';

export async function shareLink({ url, message }: SharedLink): Promise<ShareOutcome> {
  if (!navigator.share) {
    await copyText(`${message} ${url}`);
    return 'copied';
  }
  return navigator.share({ url, text: message }).then(
    () => 'shared',
    () => 'dismissed',
  );
}

export async function shareFile({ name, mimeType, text }: SharedFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
