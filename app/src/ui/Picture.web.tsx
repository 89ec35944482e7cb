import { imagePath } from '@coulisses/contract/uploads';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { serverOrigin } from '@/platform/native/server-origin';
import type { PictureProps } from './Picture';
import { useColors } from './theme';

/** A plain image, since expo-image measures each one and so lays the page out again. */
export function Picture({ id, size, description, style, contentFit = 'cover' }: PictureProps): ReactNode {
  const { hairline } = useColors();
  return (
    <View style={[{ overflow: 'hidden' }, contentFit === 'cover' && { backgroundColor: hairline }, style]}>
      <img
        // A recycled row would show its last picture until the next had loaded.
        key={id}
        src={serverOrigin + imagePath(id, size)}
        alt={description}
        decoding="async"
        draggable={false}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: contentFit }}
      />
    </View>
  );
}
