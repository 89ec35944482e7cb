import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Picture } from './Picture';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles, useIsWide } from './theme';

export interface Poster {
  href: string;
  imageId: string | null | undefined;
  title: string;
  caption: string;
}

/** Works or projects as a wall of posters. One without a picture shows its initial. */
export function Posters({ posters }: { posters: Poster[] }): ReactNode {
  const styles = useStyles();
  const width = useIsWide() ? '25%' : '33.33%';
  return (
    <View style={styles.wall}>
      {posters.map(({ href, imageId, title, caption }) => (
        <Tappable key={href} href={href} style={[styles.poster, { width }]}>
          {imageId ? (
            <Picture id={imageId} size="small" description="" style={styles.picture} />
          ) : (
            <View aria-hidden style={[styles.picture, styles.blank]}>
              <Text kind="title" tone="muted" allowFontScaling={false}>
                {[...title][0]}
              </Text>
            </View>
          )}
          <Text kind="smallStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text kind="small" tone="muted">
            {caption}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  wall: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginHorizontal: -5 },
  poster: { paddingHorizontal: 5 },
  picture: { width: '100%', aspectRatio: 5 / 6, borderRadius: 8, marginBottom: 4 },
  blank: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.hairline },
}));
