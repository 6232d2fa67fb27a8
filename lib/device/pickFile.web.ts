import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile(maxBytes: number): Promise<ArrayBuffer | 'tooLarge' | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return file.size > maxBytes ? 'tooLarge' : file.arrayBuffer();
}
