import { listMyOrders, type MyOrder, type Ticket } from '@coulisses/contract/orders';
import { fullAddress } from '@coulisses/contract/rules/full-address';
import { ticketPrice } from '@coulisses/contract/rules/ticket-price';
import { clockTime } from '@coulisses/contract/rules/venue-time';
import { mdiCalendarBlankOutline, mdiCheck, mdiMapMarkerOutline, mdiQrcode, mdiTicketOutline } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { EventRow } from '@/features/events/EventCard';
import { eventPhrases, type Period, periodLabels, useVenueTime } from '@/features/events/wording';
import { itemsOf, usePages } from '@/platform/api/hooks';
import { dotted } from '@/platform/format';
import { useLanguage, useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { optionsFrom } from '@/ui/Choices';
import { Column, Hairline } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Fact } from '@/ui/Section';
import { Segments } from '@/ui/Segments';
import { Sheet } from '@/ui/Sheet';
import { Status } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { margin } from '@/ui/theme';
import { QrCode } from './QrCode';
import { cancellationOf, ticketPhrases } from './wording';

const phrases = {
  none: { en: 'No tickets here', fr: 'Aucun billet ici' },
  advice: {
    en: 'Tickets booked with the address that you sign in with appear here, and stay readable offline.',
    fr: 'Les billets réservés avec votre adresse de connexion s’affichent ici, et restent lisibles hors ligne.',
  },
  show: {
    en: '{count, plural, one {Show my ticket} other {Show my # tickets}}',
    fr: '{count, plural, one {Afficher mon billet} other {Afficher mes # billets}}',
  },
  code: { en: 'QR code of ticket {serial}', fr: 'QR code du billet {serial}' },
};

export function MyTicketsScreen(): ReactNode {
  const t = useTranslate();
  const [period, setPeriod] = useState<Period>('upcoming');
  const [shownId, setShownId] = useState<string>();
  // With no filter, the list is among the first that the device keeps.
  // Tickets are bought on the website, of which the app hears nothing.
  const pages = usePages(listMyOrders, { query: period === 'past' ? { when: period } : {}, staleTime: 0 });
  const shown = itemsOf(pages.data).find(({ id }) => id === shownId);
  const whatsOn = { label: t(eventPhrases.whatsOn), href: '/events' };
  return (
    <Screen title={t(eventPhrases.myTickets)}>
      <Segments<Period> options={optionsFrom(periodLabels, t)} chosen={period} onPick={setPeriod} />
      <PagedList
        pages={pages}
        empty={{ icon: mdiTicketOutline, title: t(phrases.none), text: t(phrases.advice), action: whatsOn }}
        renderItem={(order) => <OrderRow order={order} onShow={() => setShownId(order.id)} />}
      />
      {shown?.status === 'confirmed' && <Tickets order={shown} onClose={() => setShownId(undefined)} />}
    </Screen>
  );
}

function OrderRow({ order, onShow }: { order: MyOrder; onShow(): void }): ReactNode {
  const t = useTranslate();
  const cancellation = cancellationOf(order);
  const label = t(phrases.show, { count: order.places });
  return (
    <Column inset style={{ paddingBottom: 16 }}>
      <EventRow illustrated withCity event={order.event} note={cancellation ? t(cancellation) : ''} />
      {order.status === 'confirmed' && (
        <Button icon={mdiQrcode} label={label} spokenLabel={`${label}, ${order.event.title}`} onPress={onShow} />
      )}
    </Column>
  );
}

function Tickets({ order, onClose }: { order: MyOrder; onClose(): void }): ReactNode {
  const { event } = order;
  const { day, hours } = useVenueTime()(event);
  return (
    <Sheet title={event.title} onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerStyle={{ gap: 20, paddingHorizontal: margin, paddingBottom: 20 }}>
        <Column gap={8}>
          <Text kind="eyebrow" tone="muted">
            {event.organisation.name}
          </Text>
          <Fact icon={mdiCalendarBlankOutline} text={day} detail={hours} />
          <Fact icon={mdiMapMarkerOutline} text={event.venueName} detail={fullAddress(event)} />
        </Column>
        {order.tickets.map((ticket) => (
          <OneTicket key={ticket.id} ticket={ticket} order={order} />
        ))}
      </ScrollView>
    </Sheet>
  );
}

function OneTicket({ ticket, order }: { ticket: Ticket; order: MyOrder }): ReactNode {
  const t = useTranslate();
  const price = ticketPrice(ticket, useLanguage());
  const { code, serial, category, admittedAt } = ticket;
  const time = admittedAt && clockTime(admittedAt, order.event.timeZone);
  return (
    <>
      <Hairline />
      <Column gap={4} style={{ alignItems: 'center' }}>
        <QrCode text={code} label={t(phrases.code, { serial })} />
        <Text kind="name" centred>
          {order.name}
        </Text>
        <Text tone="muted" centred>
          {dotted(t(eventPhrases.serial, { serial }), category, price)}
        </Text>
        {time && <Status icon={mdiCheck} label={t(ticketPhrases.cameIn, { time })} tone="confirmed" />}
      </Column>
    </>
  );
}
