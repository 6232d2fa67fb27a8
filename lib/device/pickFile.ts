import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Any type can be picked, since phones and cloud drives disagree on what a CSV file is. */
export async function pickFile(maxBytes: number): Promise<ArrayBuffer | 'tooLarge' | null> {
  const [picked] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!picked) return null;
  const copy = new File(picked.uri);
  try {
    return copy.size > maxBytes ? 'tooLarge' : await copy.arrayBuffer();
  } finally {
    copy.delete();
  }
}
