import type { EventCard } from '@coulisses/contract/events';
import { fullAddress } from '@coulisses/contract/rules/full-address';
import { venueTime } from '@coulisses/contract/rules/venue-time';
import type { ImageSize } from '@coulisses/contract/uploads';
import type { VNode } from 'preact';
import { eventPath } from '../../features/events/paths.ts';
import type { Visit } from '../visit.ts';

const icons = {
  calendar: 'M5 5h14a1 1 0 0 1 1 1v13a1 1 0 0 1-1 1H5a1 1 0 0 1-1-1V6a1 1 0 0 1 1-1zM4 10h16M8 3v4M16 3v4',
  place: 'M12 21c-4.5-4.6-7-8-7-11a7 7 0 0 1 14 0c0 3-2.5 6.4-7 11zM12 7.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5z',
};

function Fact({ icon, main, detail }: { icon: keyof typeof icons; main: string; detail: string }): VNode {
  return (
    <li>
      <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
        <path d={icons[icon]} />
      </svg>
      <p>
        <b>{main}</b> <span class="muted small">{detail}</span>
      </p>
    </li>
  );
}

/** When and where. A page does not know its reader's time zone, so it always names the venue's. */
export function EventFacts({ visit, event }: { visit: Visit; event: EventCard }): VNode {
  const { day, hours } = venueTime(event, visit.language);
  return (
    <ul class="facts">
      <Fact icon="calendar" main={day} detail={hours} />
      <Fact icon="place" main={event.venueName} detail={fullAddress(event)} />
    </ul>
  );
}

/** Unlike the app's address for it, this one is open to search engines. */
export function picturePath({ id, imageId }: EventCard, size: ImageSize): string {
  return `${eventPath(id)}/${imageId}/${size}.jpg`;
}
