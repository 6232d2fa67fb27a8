import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export const SHARED_FILES_FOLDER = 'SharedFiles';

// The picker and the manipulator each keep a copy of every photo under their own name.
const FOLDERS = [SHARED_FILES_FOLDER, 'ImagePicker', 'ImageManipulator'];

/** Erases the member's downloads, and the photos that they saw or picked, from the app's cache. */
export async function eraseCachedFiles() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
