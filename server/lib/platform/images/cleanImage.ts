import type { FastifyRequest } from 'fastify';

import { IMAGE_MAX_MEGABYTES, IMAGE_MAX_MEGAPIXELS, IMAGE_SIDES, type ImageKind } from '@/types/images';

import { readBody } from '../http/input';
import { refusal } from '../refusal';
import { inTurns } from '../turns';

const MAX_BYTES = IMAGE_MAX_MEGABYTES * 1024 * 1024;
const MAX_PIXELS = IMAGE_MAX_MEGAPIXELS * 1_000_000;
const MAX_WAITING = 16;
const RETRY_SECONDS = 5;
/** Not SVG, which is a program for drawing rather than a picture. */
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

const tooLarge = () => refusal('image_too_large', { megabytes: IMAGE_MAX_MEGABYTES });
const notAnImage = () => Promise.reject(refusal('not_an_image'));

/** Encodes an upload afresh as JPEG: upright, no larger than it is shown, and without its metadata. */
async function cleanImage(upload: Uint8Array, kind: ImageKind) {
  if (upload.length === 0) return notAnImage();
  // Loaded on first use, since most runs of the server never need its native library.
  const { default: sharp } = await import('sharp');
  // Its cache would keep the last decoded images in memory.
  sharp.cache(false);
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

// A progressive JPEG or an interlaced PNG is decoded whole, which takes up to 400 MB.
const inTurn = inTurns(1);
let waiting = 0;

/** Reads a request's body as an image, and cleans it. */
export async function readImage(request: FastifyRequest, kind: ImageKind) {
  const upload = await readBody(request, MAX_BYTES, tooLarge);
  if (waiting >= MAX_WAITING) throw refusal('rate_limited', { seconds: RETRY_SECONDS });
  waiting++;
  return inTurn('', () => cleanImage(upload, kind)).finally(() => waiting--);
}
