import * as z from 'zod';

export const IMAGE_MAX_MEGABYTES = 10;
export const IMAGE_MAX_MEGAPIXELS = 50;
export const PICTURES_PER_DAY = 50;

/** The longest side that is stored, in pixels. A profile photo is also cropped square. */
export const IMAGE_SIDES = { photo: 512, picture: 1280 };
export type ImageKind = keyof typeof IMAGE_SIDES;

export const storedImageSchema = z.object({ id: z.string(), url: z.string() });

export const imagePath = (imageId: string) => `/api/images/${imageId}`;
export const logoPath = (imageId: string) => `/api/logos/${imageId}`;
