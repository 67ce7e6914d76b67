import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { resolveApiUrl } from '@/api/client';
import type { GalleryItem } from '@/utils/media';

interface MediaImageProps
  extends
    Pick<GalleryItem, 'media' | 'isConfidential'>,
    Pick<ImageProps, 'contentFit' | 'accessibilityLabel' | 'onError'> {
  variant: 'thumbnail' | 'full';
}

/** A photo or a video's poster, which fills its parent. */
export function MediaImage({
  media,
  isConfidential,
  variant,
  ...imageProps
}: MediaImageProps): ReactElement | null {
  const url = variant === 'full' ? media.url : media.thumbnailUrl;
  if (url === null) return null;
  // A signed URL changes, while the file behind a key never does.
  const cacheKey = `${media.fileKey}:${variant}`;

  return (
    <Image
      source={{ uri: resolveApiUrl(url), cacheKey }}
      recyclingKey={cacheKey}
      cachePolicy={isConfidential ? 'memory' : 'memory-disk'}
      accessible={imageProps.accessibilityLabel !== undefined}
      // A full photo keeps its resolution for zooming.
      allowDownscaling={variant === 'thumbnail'}
      draggable={false}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
