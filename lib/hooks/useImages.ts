import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/lib/client/ApiError';
import { send } from '@/lib/client/call';
import { type ImageSource, pickImage } from '@/lib/device/pickImage';
import { useCurrentClub } from '@/store/useCurrentClub';
import type { ReplyOf } from '@/types/endpoint';
import { imageEndpoints, type ImageKind } from '@/types/images';

import { refreshTopics, useWrite } from './useEndpoint';

const UPLOAD_TIMEOUT_MS = 60_000;

const uploads = { photo: imageEndpoints.setPhoto, picture: imageEndpoints.addPicture };

async function pickAndUpload(source: ImageSource, kind: ImageKind) {
  const picked = await pickImage(source, kind).catch(() => {
    throw new ApiError({ code: 'not_an_image' });
  });
  if (typeof picked === 'string') return picked;
  const endpoint = uploads[kind];
  const stored = await send<ReplyOf<typeof endpoint>>({
    method: endpoint.method,
    url: endpoint.path,
    data: picked.buffer,
    headers: { 'Content-Type': 'image/jpeg', 'X-Club-Id': useCurrentClub.getState().clubId },
    timeout: UPLOAD_TIMEOUT_MS,
  });
  await refreshTopics(endpoint.topics ?? []);
  return stored;
}

/** Picks or takes an image and stores it. Ends in the stored image, `denied` or `cancelled`. */
export const useImageUpload = (kind: ImageKind) =>
  useMutation({ mutationFn: (source: ImageSource) => pickAndUpload(source, kind) });

export const useRemovePhoto = () => useWrite(imageEndpoints.removePhoto);
