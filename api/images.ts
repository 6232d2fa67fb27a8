import type { FastifyRequest } from 'fastify';

import {
  addPicture,
  loadLogo,
  loadVisibleImage,
  removeLogo,
  removePhoto,
  replaceLogo,
  replacePhoto,
} from '@/server/lib/features/images';
import { RawReply, type Routes } from '@/server/lib/platform/http/routes';
import { readImage } from '@/server/lib/platform/images/cleanImage';
import { imageEndpoints } from '@/types/endpoints/images';
import type { ImageKind } from '@/types/images';

// An id is never reused, so a phone may keep the image, but a member's only for the sign-in that fetched it.
const LOGO_HEADERS = { 'content-type': 'image/jpeg', 'cache-control': 'public, max-age=86400, immutable' };
const PRIVATE_HEADERS = {
  ...LOGO_HEADERS,
  'cache-control': 'private, max-age=86400, immutable',
  vary: 'authorization',
};

export function imageRoutes(routes: Routes) {
  const taking = (kind: ImageKind) => ({
    async readFile(request: FastifyRequest, userId: string) {
      await routes.limits.uploads(request, userId);
      return readImage(request, kind);
    },
  });

  routes.user(
    imageEndpoints.get,
    async (caller, { imageId }) => new RawReply(await loadVisibleImage(caller, imageId), PRIVATE_HEADERS),
  );
  routes.anyone(
    imageEndpoints.logo,
    async (moment, { imageId }) => new RawReply(await loadLogo(moment, imageId), LOGO_HEADERS),
  );
  routes.userWrite(imageEndpoints.setPhoto, (change, _, file) => replacePhoto(change, file), taking('photo'));
  routes.userWrite(imageEndpoints.removePhoto, removePhoto);
  routes.clubWrite(
    imageEndpoints.addPicture,
    (change, _, file) => addPicture(change, file),
    taking('picture'),
  );
  routes.clubWrite(imageEndpoints.setLogo, (change, _, file) => replaceLogo(change, file), taking('picture'));
  routes.clubWrite(imageEndpoints.removeLogo, removeLogo);
}
