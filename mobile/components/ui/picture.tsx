import { clsx } from 'clsx';
import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImageSize } from '@tanawub/shared/media';
import { useRuntime } from '@/hooks/runtime';
import type { Attachment } from '@/lib/api/upload';

interface Props extends Pick<ImageProps, 'contentFit' | 'alt' | 'onLoad'> {
  /** Gives the picture its size and corners. */
  className: string;
}

export function Picture({
  className,
  alt = '',
  ...image
}: Props & Pick<ImageProps, 'source' | 'cachePolicy' | 'recyclingKey'>) {
  return (
    <View aria-hidden={!alt} className={clsx('overflow-hidden', className)}>
      <Image {...image} alt={alt} accessibilityLabel={alt} style={StyleSheet.absoluteFill} />
    </View>
  );
}

interface MediaProps extends Props {
  mediaKey: string | null | undefined;
  size: ImageSize;
  /** Asked for as the signed-in user, and kept off the phone's disk. */
  restricted?: boolean;
}

/** An image that the server stores. */
export function MediaPicture({ mediaKey, size, restricted, ...props }: MediaProps) {
  const { api } = useRuntime();
  const source = useMemo(() => {
    const { uri, headers } = api.getSource(`/media/${mediaKey}?size=${size}`);
    return mediaKey ? { uri, headers: restricted ? headers : undefined } : undefined;
  }, [api, mediaKey, size, restricted]);
  return (
    <Picture
      {...props}
      source={source}
      recyclingKey={mediaKey}
      cachePolicy={restricted ? 'memory' : 'memory-disk'}
    />
  );
}

/** A form's image: from the phone if it was just picked, or else from the server. */
export function AttachedPicture({
  image,
  size,
  restricted,
  ...props
}: Omit<MediaProps, 'mediaKey'> & { image: Attachment }) {
  return image.local ? (
    <Picture {...props} source={image.local.uri} cachePolicy="memory" />
  ) : (
    <MediaPicture {...props} mediaKey={image.key} size={size} restricted={restricted} />
  );
}
