import * as z from 'zod';

import { endpoint, nothing } from './endpoint';
import { idSchema } from './fields';

export const IMAGE_MAX_MEGABYTES = 10;
export const IMAGE_MAX_MEGAPIXELS = 50;

/** The longest side that is stored, in pixels. A profile photo is also cropped square. */
export const IMAGE_SIDES = { photo: 512, picture: 1280 };
export type ImageKind = keyof typeof IMAGE_SIDES;

const storedImageSchema = z.object({ id: z.string(), url: z.string() });

export const imagePath = (imageId: string) => `/api/images/${imageId}`;

export const imageEndpoints = {
  get: endpoint({
    method: 'GET',
    path: '/images/:imageId',
    summary: 'A profile photo or a news picture, as JPEG, for those who may see it',
    access: 'user',
    input: z.object({ imageId: idSchema }),
    reply: nothing,
    topics: [],
  }),
  setPhoto: endpoint({
    method: 'PUT',
    path: '/me/photo',
    summary: 'Replace the profile photo. The body is the image file itself',
    access: 'user',
    input: nothing,
    reply: storedImageSchema,
    topics: ['me', 'members', 'ranking'],
  }),
  removePhoto: endpoint({
    method: 'DELETE',
    path: '/me/photo',
    summary: 'Remove the profile photo',
    access: 'user',
    input: nothing,
    reply: nothing,
    topics: ['me', 'members', 'ranking'],
  }),
  addPicture: endpoint({
    method: 'POST',
    path: '/images',
    summary: 'Store a picture for a news post. The body is the image file itself',
    access: 'admin',
    input: nothing,
    reply: storedImageSchema,
    status: 201,
    topics: [],
  }),
};
