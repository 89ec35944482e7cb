import { type ImageSize, imagePath } from '@coulisses/contract/uploads';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';
import { serverOrigin } from '@/platform/native/server-origin';
import { useColors } from './theme';

export interface PictureProps {
  id: string;
  size: ImageSize;
  /** Empty when the picture only repeats the text beside it. */
  description: string;
  style: StyleProp<ImageStyle>;
  contentFit?: 'cover' | 'contain';
}

/** Give it a size or a ratio in `style`, so that it keeps its place while it loads. */
export function Picture({ id, size, description, style, contentFit = 'cover' }: PictureProps): ReactNode {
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
