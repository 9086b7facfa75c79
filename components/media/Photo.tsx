import { Image, type ImageProps } from 'expo-image';

import { usePhotoSource } from '@/hooks/media/usePhotoSource';
import type { MediaSize } from '@/services/api/schema';

interface PhotoProps extends Omit<ImageProps, 'source'> {
  /** A `/media/…` path from the API, or a local file URI. */
  url: string;
  size?: MediaSize;
}

export function Photo({ url, size = 'full', ...imageProps }: PhotoProps) {
  const source = usePhotoSource(url, size);
  return <Image source={source} recyclingKey={url} transition={150} {...imageProps} />;
}
