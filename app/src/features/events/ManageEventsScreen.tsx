import { listManagedEvents, type ManagedEvent } from '@coulisses/contract/events';
import { mdiPlus, mdiTicketOutline } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { usePages } from '@/platform/api/hooks';
import { type Translate, useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { IconButton } from '@/ui/Button';
import { optionsFrom } from '@/ui/Choices';
import { Column } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';
import { CardPayments } from './CardPayments';
import { EventRow } from './EventCard';
import { eventPhrases, type Period, periodLabels } from './wording';

const phrases = {
  none: { en: 'No dates here yet', fr: 'Aucune date pour l’instant' },
  sold: { en: '{sold, number} booked', fr: '{sold, plural, one {# place réservée} other {# places réservées}}' },
  soldOf: {
    en: '{sold, number} of {capacity, number} booked',
    fr: '{sold, plural, one {# place réservée} other {# places réservées}} sur {capacity, number}',
  },
  removed: { en: 'Removed by a moderator', fr: 'Retiré par la modération' },
  outside: { en: 'Outside box office', fr: 'Billetterie externe' },
};

function standingOf({ status, removed, boxOffice, sold, capacity }: ManagedEvent, t: Translate): string {
  if (status === 'cancelled') return t(eventPhrases.cancelled);
  if (removed) return t(phrases.removed);
  if (boxOffice !== 'website') return boxOffice === 'outside' ? t(phrases.outside) : '';
  return capacity === null ? t(phrases.sold, { sold }) : t(phrases.soldOf, { sold, capacity });
}

export function ManageEventsScreen(): ReactNode {
  const t = useTranslate();
  const params = useRouteId();
  const [when, setWhen] = useState<Period>('upcoming');
  const create = { label: t(eventPhrases.create), href: `/events/new?orgId=${params.id}` };
  return (
    <Screen title={t(eventPhrases.manage)} actions={<IconButton icon={mdiPlus} {...create} />}>
      <Segments<Period> options={optionsFrom(periodLabels, t)} chosen={when} onPick={setWhen} />
      <PagedList
        pages={usePages(listManagedEvents, { params, query: { when } })}
        header={
          <Column inset style={{ paddingTop: 16, paddingBottom: 8 }}>
            <CardPayments orgId={params.id} />
          </Column>
        }
        empty={{ icon: mdiTicketOutline, title: t(phrases.none), action: create }}
        renderItem={(event) => (
          <Column inset>
            <EventRow event={event} note={standingOf(event, t)} />
          </Column>
        )}
      />
    </Screen>
  );
}
