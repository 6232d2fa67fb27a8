import { IMAGE_SIDES, type ImageKind } from '@/types/images';

interface Size {
  width: number;
  height: number;
}

/** Which part of an image is sent, and at what size: small enough for a weak signal, and square for a profile. */
export function imageFit(original: Size, kind: ImageKind) {
  const side = Math.min(original.width, original.height);
  const { width, height } = kind === 'photo' ? { width: side, height: side } : original;
  const scale = Math.min(1, IMAGE_SIDES[kind] / Math.max(width, height));
  const originX = Math.floor((original.width - width) / 2);
  const originY = Math.floor((original.height - height) / 2);
  return {
    part: { originX, originY, width, height },
    size: { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) },
  };
}

export const JPEG_QUALITY = 0.9;
