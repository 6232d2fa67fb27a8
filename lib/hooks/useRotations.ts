import { useEffect } from 'react';

import { occasionEndpoints, rotationEndpoints } from '@/types/endpoints/rotations';
import { type OccasionKey, occasionKeyOf } from '@/types/occasions';
import type { Rotation } from '@/types/rotations';

import { prefetch, patchRead, useRead, useWrite } from './useEndpoint';

export const useRotation = (rotationId: string) => useRead(rotationEndpoints.get, { rotationId });

/** Each is loaded ahead, so that its board opens at once, and on a beach with no signal. */
export function useRotationsUnderWay() {
  const query = useRead(rotationEndpoints.underWay, {});
  const rotations = query.data?.items;
  useEffect(
    () => rotations?.forEach(({ id }) => prefetch(rotationEndpoints.get, { rotationId: id })),
    [rotations],
  );
  return query;
}

/** Reads nothing while the key names nothing. */
export function useOccasion(named: OccasionKey) {
  const key = occasionKeyOf(named);
  return useRead(occasionEndpoints.get, key, { enabled: Object.values(key).some(Boolean) });
}

type RotationWrite = Exclude<keyof typeof rotationEndpoints, 'get' | 'underWay'>;

/** Each of these writes answers with the whole rotation, which shows at once. */
export const useRotationWrite = <Name extends RotationWrite>(name: Name) =>
  useWrite(rotationEndpoints[name], {
    onSuccess: (rotation: Rotation) =>
      patchRead(rotationEndpoints.get, { rotationId: rotation.id }, () => rotation),
  });
