import type { FastifyRequest } from 'fastify';

import { IMAGE_MAX_MEGABYTES, IMAGE_MAX_MEGAPIXELS, IMAGE_SIDES, type ImageKind } from '@/types/images';

import { readBody } from '../http/input';
import { refusal } from '../refusal';

const MAX_BYTES = IMAGE_MAX_MEGABYTES * 1024 * 1024;
const MAX_PIXELS = IMAGE_MAX_MEGAPIXELS * 1_000_000;
/** Not SVG, which is a program for drawing rather than a picture. */
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

const tooLarge = () => refusal('image_too_large', { megabytes: IMAGE_MAX_MEGABYTES });
const notAnImage = () => Promise.reject(refusal('not_an_image'));

export const readUpload = (request: FastifyRequest) => readBody(request, MAX_BYTES, tooLarge);

/** Encodes an upload afresh as JPEG: upright, no larger than it is shown, and without its metadata. */
export async function cleanImage(upload: Uint8Array, kind: ImageKind) {
  if (upload.length === 0) return notAnImage();
  // Loaded on first use, since most runs of the server never need its native library.
  const { default: sharp } = await import('sharp');
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(notAnImage);
  if (!FORMATS.includes(format)) return notAnImage();
  if (width * height > MAX_PIXELS)
    throw refusal('image_too_many_pixels', { megapixels: IMAGE_MAX_MEGAPIXELS });

  const isSquare = kind === 'photo';
  const side = Math.min(IMAGE_SIDES[kind], isSquare ? Math.min(width, height) : Math.max(width, height));
  return image
    .autoOrient()
    .resize(side, side, { fit: isSquare ? 'cover' : 'inside' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(notAnImage);
}
