import { type EventDetail, getEvent } from '@coulisses/contract/events';
import { mdiQrcodeScan } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { DoorKeepers } from '@/features/door/DoorKeepers';
import { EventRow } from '@/features/events/EventCard';
import { eventPhrases } from '@/features/events/wording';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { IconButton } from '@/ui/Button';
import { optionsFrom } from '@/ui/Choices';
import { Column } from '@/ui/layout';
import { Loaded, Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';
import { Gone } from '@/ui/states';
import { GuestList } from './GuestList';
import { OutsideBoxOffice } from './OutsideBoxOffice';
import { Sales } from './Sales';

const viewLabels = {
  sales: { en: 'Sales', fr: 'Ventes' },
  guests: { en: 'Guest list', fr: 'Public' },
  keepers: { en: 'Volunteers', fr: 'Bénévoles' },
};

export function BoxOfficeScreen(): ReactNode {
  const t = useTranslate();
  const params = useRouteId();
  const query = useRead(getEvent, { params });
  const door = query.data?.viewerIsAdmin && query.data.boxOffice === 'website' && (
    <IconButton icon={mdiQrcodeScan} label={t(eventPhrases.door)} href={`/events/${params.id}/door`} />
  );
  return (
    <Screen title={t(eventPhrases.boxOffice)} actions={door}>
      <Loaded query={query}>
        {(event) =>
          event.viewerIsAdmin && event.ticketed ? (
            <>
              <Column inset>
                <EventRow event={event} note={event.status === 'cancelled' ? t(eventPhrases.cancelled) : ''} />
              </Column>
              {event.boxOffice === 'outside' ? <OutsideBoxOffice event={event} /> : <OurBoxOffice event={event} />}
            </>
          ) : (
            <Gone />
          )
        }
      </Loaded>
    </Screen>
  );
}

function OurBoxOffice({ event }: { event: EventDetail }): ReactNode {
  const t = useTranslate();
  const [view, setView] = useState<keyof typeof viewLabels>('sales');
  return (
    <Column fill gap={12}>
      <Segments<typeof view> options={optionsFrom(viewLabels, t)} chosen={view} onPick={setView} />
      {view === 'sales' && <Sales eventId={event.id} />}
      {view === 'guests' && <GuestList event={event} />}
      {view === 'keepers' && <DoorKeepers eventId={event.id} />}
    </Column>
  );
}
