import * as ImagePicker from 'expo-image-picker';

import type { ImageKind } from '@/types/images';

import { shrinkImage } from './shrinkImage';

export type ImageSource = 'library' | 'camera';

const sources = {
  library: {
    permission: ImagePicker.getMediaLibraryPermissionsAsync,
    ask: ImagePicker.requestMediaLibraryPermissionsAsync,
    open: ImagePicker.launchImageLibraryAsync,
  },
  camera: {
    permission: ImagePicker.getCameraPermissionsAsync,
    ask: ImagePicker.requestCameraPermissionsAsync,
    open: ImagePicker.launchCameraAsync,
  },
};

/** Whether the member has already refused access. It never asks. */
export const isDenied = async (source: ImageSource) =>
  (await sources[source].permission()).status === ImagePicker.PermissionStatus.DENIED;

/** Lets the member pick or take an image, and resolves to the file to upload. Rejects when it cannot be read. */
export async function pickImage(source: ImageSource, kind: ImageKind) {
  const { ask, open } = sources[source];
  if (!(await ask()).granted) return 'denied';
  const { assets } = await open({ mediaTypes: 'images', allowsEditing: kind === 'photo', aspect: [1, 1] });
  return assets?.[0] ? shrinkImage(assets[0], kind) : 'cancelled';
}
