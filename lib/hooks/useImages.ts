import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/lib/client/ApiError';
import { write } from '@/lib/client/write';
import { type ImageSource, pickImage } from '@/lib/device/pickImage';
import { imageEndpoints, type ImageKind } from '@/types/images';

import { useWrite } from './useEndpoint';

const uploads = { photo: imageEndpoints.setPhoto, picture: imageEndpoints.addPicture };

async function pickAndUpload(source: ImageSource, kind: ImageKind) {
  const picked = await pickImage(source, kind).catch(() => {
    throw new ApiError({ code: 'not_an_image' });
  });
  if (typeof picked === 'string') return picked;
  return write(uploads[kind], {}, { file: { bytes: picked.buffer, type: 'image/jpeg' } });
}

/** Picks or takes an image and stores it. Ends in the stored image, `denied` or `cancelled`. */
export const useImageUpload = (kind: ImageKind) =>
  useMutation({ mutationFn: (source: ImageSource) => pickAndUpload(source, kind) });

export const useRemovePhoto = () => useWrite(imageEndpoints.removePhoto);
