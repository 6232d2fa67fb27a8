import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { SHARED_FILES_FOLDER } from './cachedFiles';
import type { SharedFile, SharedLink, ShareOutcome } from './sharingTypes';

export async function shareLink({ url, message }: SharedLink): Promise<ShareOutcome> {
  // Android's share sheet takes no separate address.
  const { action } = await Share.share({ message: `${message} ${url}` });
  return action === Share.sharedAction ? 'shared' : 'dismissed';
}

export async function shareFile({ name, mimeType, text }: SharedFile) {
  const file = new File(Paths.cache, SHARED_FILES_FOLDER, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
