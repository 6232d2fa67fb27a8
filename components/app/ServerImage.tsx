import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { bearer } from '@/lib/client/call';
import { serverOrigin } from '@/lib/client/serverOrigin';
import { useSession } from '@/store/useSession';

interface ServerImageProps extends Omit<ImageProps, 'source'> {
  /** A path on the server, such as a person's `photoUrl`. */
  path: string;
}

export function ServerImage({ path, ...props }: ServerImageProps) {
  const token = useSession((session) => session.token);
  const source = useMemo(
    () => (token ? { uri: serverOrigin() + path, headers: bearer(token) } : null),
    [path, token],
  );
  return <Image source={source} recyclingKey={path} cachePolicy="memory-disk" {...props} />;
}
