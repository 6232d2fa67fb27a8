import type { ImagePickerAsset } from 'expo-image-picker';

import { palettes } from '@/lib/theme/colors';
import type { ImageKind } from '@/types/images';

import { imageFit, JPEG_QUALITY } from './imageFit';

/** Draws straight at the final size. expo-image-manipulator first draws the whole photo, past Safari's limit for a canvas. */
export async function shrinkImage({ uri }: ImagePickerAsset, kind: ImageKind) {
  const image = new Image();
  await new Promise((onload, onerror) => Object.assign(image, { onload, onerror, src: uri }));
  const { part, size } = imageFit(image, kind);
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  context.fillStyle = palettes.light.paper;
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    image,
    part.originX,
    part.originY,
    part.width,
    part.height,
    0,
    0,
    size.width,
    size.height,
  );
  const file = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
  );
  if (!file) throw new Error('The browser could not save the image');
  return { bytes: await file.arrayBuffer(), type: file.type };
}
