import type { EventCard as Card } from '@coulisses/contract/events';
import type { ReactNode } from 'react';
import { EventCard } from '@/features/events/EventCard';
import { Byline } from '@/features/posts/Byline';
import { useFormat } from '@/platform/format';
import { Column } from '@/ui/layout';

export function FeedEvent({ event }: { event: Card }): ReactNode {
  return (
    <Column role="article" inset style={{ paddingTop: 4, paddingBottom: 16 }}>
      <Byline author={{ kind: 'organisation', ...event.organisation }} note={useFormat().ago(event.createdAt)} />
      <EventCard event={event} />
    </Column>
  );
}
