import { Image, type ImageProps } from 'expo-image';

import { useImageSource } from '@/lib/hooks/useImageSource';

interface ServerImageProps extends Omit<ImageProps, 'source'> {
  /** A path on the server, such as a person's `photoUrl`. */
  path: string;
}

export function ServerImage({ path, ...props }: ServerImageProps) {
  return <Image source={useImageSource(path)} recyclingKey={path} cachePolicy="memory-disk" {...props} />;
}
