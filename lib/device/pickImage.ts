import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { IMAGE_SIDES, type ImageKind } from '@/types/images';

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

/** Small enough for a weak signal, and JPEG because the server cannot read the iPhone's HEIC. */
async function shrink(uri: string, kind: ImageKind) {
  // Measured after decoding, since the picker may report a rotated photo's sides swapped.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  let { width, height } = original;
  let edit = ImageManipulator.manipulate(original);
  if (kind === 'photo') {
    const side = Math.min(width, height);
    const [originX, originY] = [Math.floor((width - side) / 2), Math.floor((height - side) / 2)];
    edit = edit.crop({ originX, originY, width: side, height: side });
    width = height = side;
  }
  const scale = Math.min(1, IMAGE_SIDES[kind] / Math.max(width, height));
  const image = await edit
    .resize({ width: Math.ceil(width * scale), height: Math.ceil(height * scale) })
    .renderAsync();
  const { base64 = '' } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9, base64: true });
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** Lets the member pick or take an image, and resolves to it as JPEG. Rejects when it cannot be read. */
export async function pickImage(source: ImageSource, kind: ImageKind) {
  const { ask, open } = sources[source];
  if (!(await ask()).granted) return 'denied';
  const { assets } = await open({ mediaTypes: 'images', allowsEditing: kind === 'photo', aspect: [1, 1] });
  return assets?.[0] ? shrink(assets[0].uri, kind) : 'cancelled';
}
