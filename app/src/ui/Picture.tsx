import { type ImageSize, imagePath } from '@coulisses/contract/uploads';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { serverOrigin } from '@/platform/native/server-origin';
import { useColors } from './theme';

interface Props extends Pick<ImageProps, 'style' | 'contentFit'> {
  id: string;
  size: ImageSize;
  /** Empty when the picture only repeats the text beside it. */
  description: string;
}

/** Give it a size or a ratio in `style`, so that it keeps its place while it loads. */
export function Picture({ id, size, description, style, contentFit = 'cover' }: Props): ReactNode {
  const { hairline } = useColors();
  return (
    <Image
      source={{ uri: serverOrigin + imagePath(id, size) }}
      recyclingKey={id}
      accessibilityLabel={description}
      accessible={description !== ''}
      contentFit={contentFit}
      style={[contentFit === 'cover' && { backgroundColor: hairline }, style]}
    />
  );
}
