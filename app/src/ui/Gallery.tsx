import type { Image } from '@coulisses/contract/uploads';
import { mdiChevronLeft, mdiChevronRight, mdiClose } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '@/platform/language';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Overlay } from './Overlay';
import { Picture } from './Picture';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, useColors } from './theme';
import { words } from './words';

const phrases = {
  picture: { en: 'Picture {at} of {count}', fr: 'Image {at} sur {count}' },
  previous: { en: 'Previous picture', fr: 'Image précédente' },
  next: { en: 'Next picture', fr: 'Image suivante' },
};

/** Pictures in rows of two, led by a large one when their number is odd. Each opens full screen. */
export function Gallery({ images }: { images: Image[] }): ReactNode {
  const t = useTranslate();
  const [open, setOpen] = useState<number>();
  if (images.length === 0) return null;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 4, borderRadius: radius, overflow: 'hidden' }}>
      {images.map((image, at) => {
        const leads = at === 0 && images.length % 2 === 1;
        const aspectRatio = leads ? Math.min(Math.max(image.width / image.height, 0.8), 2) : 1;
        return (
          <Tappable
            key={image.id}
            aria-label={image.description || t(phrases.picture, { at: at + 1, count: images.length })}
            onPress={() => setOpen(at)}
            style={{ flexGrow: 1, flexBasis: leads ? '100%' : '40%' }}
          >
            <Picture id={image.id} size="medium" description="" style={{ width: '100%', aspectRatio }} />
          </Tappable>
        );
      })}
      {open !== undefined && <FullScreen images={images} at={open} onMove={setOpen} />}
    </View>
  );
}

interface FullScreenProps {
  images: Pick<Image, 'id' | 'description'>[];
  at: number;
  /** Undefined closes it. */
  onMove(at: number | undefined): void;
}

export function FullScreen({ images, at, onMove }: FullScreenProps): ReactNode {
  const t = useTranslate();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { background } = useColors();
  const image = images[at];
  const position = t(phrases.picture, { at: at + 1, count: images.length });
  if (!image) return null;
  return (
    <Overlay aria-label={position} onRequestClose={() => onMove(undefined)}>
      <Column
        fill
        style={{
          backgroundColor: background,
          paddingTop: top,
          paddingBottom: bottom,
          paddingLeft: left,
          paddingRight: right,
        }}
      >
        <View style={{ alignItems: 'flex-end', padding: 8 }}>
          <IconButton icon={mdiClose} label={t(words.close)} onPress={() => onMove(undefined)} />
        </View>
        <Picture id={image.id} size="full" description={image.description} contentFit="contain" style={{ flex: 1 }} />
        <Row style={{ padding: 8, minHeight: 60 }}>
          {images.length > 1 && (
            <IconButton
              icon={mdiChevronLeft}
              label={t(phrases.previous)}
              disabled={at === 0}
              onPress={() => onMove(at - 1)}
            />
          )}
          <Text kind="small" tone="muted" centred style={{ flex: 1 }}>
            {image.description || (images.length > 1 && position)}
          </Text>
          {images.length > 1 && (
            <IconButton
              icon={mdiChevronRight}
              label={t(phrases.next)}
              disabled={at === images.length - 1}
              onPress={() => onMove(at + 1)}
            />
          )}
        </Row>
      </Column>
    </Overlay>
  );
}
