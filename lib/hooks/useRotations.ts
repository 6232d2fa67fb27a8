import { type OccasionKey, occasionKeyOf } from '@/types/occasions';
import { occasionEndpoints, type Rotation, rotationEndpoints } from '@/types/rotations';

import { patchRead, useRead, useWrite } from './useEndpoint';

export const useRotation = (rotationId: string) => useRead(rotationEndpoints.get, { rotationId });

export const useRotationsUnderWay = () => useRead(rotationEndpoints.underWay, {});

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
