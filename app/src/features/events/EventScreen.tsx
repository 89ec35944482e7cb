import { getEvent } from '@coulisses/contract/events';
import type { Image } from '@coulisses/contract/uploads';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SafetyMenu } from '@/features/safety/SafetyMenu';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { FullScreen } from '@/ui/Gallery';
import { Column, Row } from '@/ui/layout';
import { Picture } from '@/ui/Picture';
import { Loaded, Screen } from '@/ui/Screen';
import { BackButton } from '@/ui/ScreenHeader';
import { hasContent } from '@/ui/states';
import { Tappable } from '@/ui/Tappable';
import { themedStyles, touchTarget } from '@/ui/theme';
import { BookingBar } from './BookingBar';
import { EventDetails } from './EventDetails';
import { EventMenu } from './EventMenu';
import { eventPhrases } from './wording';

const enlarge = { en: 'Enlarge the image', fr: 'Agrandir l’image' };

export function EventScreen(): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  // The places left are read again at each opening.
  const query = useRead(getEvent, { params: useRouteId(), staleTime: 0 });
  const event = hasContent(query) ? query.data : undefined;
  const menu =
    event &&
    (event.viewerIsAdmin ? (
      <EventMenu event={event} />
    ) : (
      <SafetyMenu title={event.title} report={{ kind: 'event', id: event.id }} />
    ));
  return (
    <Screen title={event?.title ?? t(eventPhrases.event)} header={event?.image ? 'none' : 'bare'} actions={menu}>
      <Loaded query={query}>
        {(event) => (
          <>
            <Column fill>
              {event.image && (
                <Row spread style={styles.overPoster}>
                  <View style={styles.disc}>
                    <BackButton />
                  </View>
                  <View style={styles.disc}>{menu}</View>
                </Row>
              )}
              <ScrollView tabIndex={0}>
                {event.image && <Poster image={event.image} />}
                <EventDetails event={event} />
              </ScrollView>
            </Column>
            <BookingBar event={event} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Poster({ image }: { image: Image }): ReactNode {
  const t = useTranslate();
  const [open, setOpen] = useState<number>();
  const aspectRatio = Math.min(Math.max(image.width / image.height, 1.2), 2);
  return (
    <>
      <Tappable aria-label={image.description || t(enlarge)} onPress={() => setOpen(0)} style={{ marginBottom: 16 }}>
        <Picture id={image.id} size="full" description="" style={{ width: '100%', aspectRatio }} />
      </Tappable>
      {open !== undefined && <FullScreen images={[image]} at={open} onMove={setOpen} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  overPoster: { position: 'absolute', zIndex: 1, top: 8, left: 8, right: 8, pointerEvents: 'box-none' },
  disc: {
    borderRadius: touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
