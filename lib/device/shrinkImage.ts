import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { ImageKind } from '@/types/images';

import { imageFit, JPEG_QUALITY } from './imageFit';

const MAY_BE_SEE_THROUGH = /png|webp|gif/;

/** Makes the file to upload. It is never the iPhone's HEIC, which the server cannot read. */
export async function shrinkImage({ uri, mimeType = '' }: ImagePickerAsset, kind: ImageKind) {
  // Measured after decoding, since the picker may report a rotated photo's sides swapped.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const { part, size } = imageFit(original, kind);
  const image = await ImageManipulator.manipulate(original).crop(part).resize(size).renderAsync();
  // In a JPEG the see-through parts would turn black. The server puts a PNG on a light ground.
  const format = MAY_BE_SEE_THROUGH.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const { base64 = '' } = await image.saveAsync({ format, compress: JPEG_QUALITY, base64: true });
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return { bytes: bytes.buffer, type: `image/${format}` };
}
