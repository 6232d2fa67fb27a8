import { z } from 'zod';

import { endpoint } from '../endpoint';
import { idSchema, nothing } from '../fields';
import { storedImageSchema } from '../images';

export const imageEndpoints = {
  get: endpoint({
    method: 'GET',
    path: '/images/:imageId',
    summary: 'A profile photo or a news picture, as JPEG, for those who may see it',
    access: 'user',
    input: () => z.object({ imageId: idSchema }),
    reply: () => nothing,
  }),
  setPhoto: endpoint({
    method: 'PUT',
    path: '/me/photo',
    summary: 'Replace the profile photo. The body is the image file itself',
    access: 'user',
    input: () => nothing,
    reply: () => storedImageSchema,
  }),
  removePhoto: endpoint({
    method: 'DELETE',
    path: '/me/photo',
    summary: 'Remove the profile photo',
    access: 'user',
    input: () => nothing,
    reply: () => nothing,
  }),
  addPicture: endpoint({
    method: 'POST',
    path: '/images',
    summary: 'Store a picture for a news post. The body is the image file itself',
    access: 'admin',
    input: () => nothing,
    reply: () => storedImageSchema,
    status: 201,
  }),
  logo: endpoint({
    method: 'GET',
    path: '/logos/:imageId',
    summary: "A club's logo, as JPEG",
    access: 'public',
    input: () => z.object({ imageId: idSchema }),
    reply: () => nothing,
  }),
  setLogo: endpoint({
    method: 'PUT',
    path: '/clubs/:clubId/logo',
    summary: "Replace the club's logo. The body is the image file itself",
    access: 'admin',
    input: () => z.object({ clubId: idSchema }),
    reply: () => storedImageSchema,
  }),
  removeLogo: endpoint({
    method: 'DELETE',
    path: '/clubs/:clubId/logo',
    summary: "Remove the club's logo",
    access: 'admin',
    input: () => z.object({ clubId: idSchema }),
    reply: () => nothing,
  }),
};
