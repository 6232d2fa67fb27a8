import { loadVisibleImage, removePhoto, replacePhoto, storeImage } from '@/server/lib/features/images';
import { RawReply, type Routes } from '@/server/lib/platform/http/routes';
import { cleanImage, readUpload } from '@/server/lib/platform/images/cleanImage';
import { changeUser } from '@/server/lib/platform/transactions';
import { imageEndpoints } from '@/types/images';

// An id is never reused, so a phone may keep the image, but only for the sign-in that fetched it.
const IMAGE_HEADERS = {
  'content-type': 'image/jpeg',
  'cache-control': 'private, max-age=86400, immutable',
  vary: 'authorization',
};

export function imageRoutes(routes: Routes) {
  routes.takeAnyBody(imageEndpoints.setPhoto);
  routes.takeAnyBody(imageEndpoints.addPicture);

  routes.user(
    imageEndpoints.get,
    async (caller, { imageId }) => new RawReply(await loadVisibleImage(caller, imageId), IMAGE_HEADERS),
  );
  routes.user(imageEndpoints.setPhoto, async (caller, _input, request) => {
    const photo = await cleanImage(await readUpload(request), 'photo');
    return changeUser(routes.services, caller, (change) => replacePhoto(change, photo));
  });
  routes.userWrite(imageEndpoints.removePhoto, removePhoto);
  routes.clubRead(imageEndpoints.addPicture, async (admin, _input, request) =>
    storeImage(admin, { clubId: admin.club.id }, await cleanImage(await readUpload(request), 'picture')),
  );
}
