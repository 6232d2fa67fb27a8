import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/lib/client/ApiError';
import { write } from '@/lib/client/write';
import { type ImageSource, pickImage } from '@/lib/device/pickImage';
import { useCurrentClub } from '@/store/useCurrentClub';
import { imageEndpoints } from '@/types/endpoints/images';
import type { ImageKind } from '@/types/images';

import { useWrite } from './useEndpoint';

export type ImageUse = ImageKind | 'logo';

async function pickAndUpload(source: ImageSource, use: ImageUse) {
  const clubId = useCurrentClub.getState().clubId ?? '';
  const file = await pickImage(source, use === 'photo' ? 'photo' : 'picture').catch(() => {
    throw new ApiError({ code: 'not_an_image' });
  });
  if (typeof file === 'string') return file;
  if (use === 'logo') return write(imageEndpoints.setLogo, { clubId }, { file });
  return write(use === 'photo' ? imageEndpoints.setPhoto : imageEndpoints.addPicture, {}, { file });
}

/** Picks or takes an image and stores it. Ends in the stored image, `denied` or `cancelled`. */
export const useImageUpload = (use: ImageUse) =>
  useMutation({ mutationFn: (source: ImageSource) => pickAndUpload(source, use) });

export const useRemovePhoto = () => useWrite(imageEndpoints.removePhoto);

export const useRemoveLogo = () => useWrite(imageEndpoints.removeLogo);
