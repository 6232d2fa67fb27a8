import type { FastifyRequest } from 'fastify';

import { loadVisibleImage, removePhoto, replacePhoto, storeImage } from '@/server/lib/features/images';
import { RawReply, type Routes } from '@/server/lib/platform/http/routes';
import { cleanImage, readUpload } from '@/server/lib/platform/images/cleanImage';
import { refusal } from '@/server/lib/platform/refusal';
import { changeUser } from '@/server/lib/platform/transactions';
import type { Endpoint } from '@/types/endpoint';
import { imageEndpoints } from '@/types/images';

const UPLOADS: (Endpoint | undefined)[] = [imageEndpoints.setPhoto, imageEndpoints.addPicture];

// An id is never reused, so a phone may keep the image, but only for the sign-in that fetched it.
const IMAGE_HEADERS = {
  'content-type': 'image/jpeg',
  'cache-control': 'private, max-age=86400, immutable',
  vary: 'authorization',
};

export function imageRoutes(routes: Routes) {
  // The body stays unread until the caller is known, so that strangers cannot fill the memory.
  routes.api.addContentTypeParser(/^(image\/|application\/octet-stream)/, async (request: FastifyRequest) => {
    if (!UPLOADS.includes(request.routeOptions.config.endpoint)) throw refusal('wrong_type');
  });

  routes.user(
    imageEndpoints.get,
    async (caller, { imageId }) => new RawReply(await loadVisibleImage(caller, imageId), IMAGE_HEADERS),
  );
  routes.user(imageEndpoints.setPhoto, async (caller, _input, request) => {
    const photo = await cleanImage(await readUpload(request.raw), 'photo');
    return changeUser(routes.services, caller, (change) => replacePhoto(change, photo));
  });
  routes.userWrite(imageEndpoints.removePhoto, removePhoto);
  routes.clubRead(imageEndpoints.addPicture, async (admin, _input, request) =>
    storeImage(admin, { clubId: admin.club.id }, await cleanImage(await readUpload(request.raw), 'picture')),
  );
}
