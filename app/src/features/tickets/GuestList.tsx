import type { EventDetail } from '@coulisses/contract/events';
import { exportGuests, type GuestOrder, listGuests, refundOrder } from '@coulisses/contract/orders';
import { isOn } from '@coulisses/contract/rules/places-left';
import { wallTime } from '@coulisses/contract/rules/venue-time';
import { mdiAccountGroupOutline, mdiGiftOutline, mdiTrayArrowDown } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { eventPhrases } from '@/features/events/wording';
import { usePages } from '@/platform/api/hooks';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useDebounced } from '@/platform/use-debounced';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { SearchBox } from '@/ui/SearchBox';
import { Status } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';
import { useDownload } from '@/ui/use-download';
import { words } from '@/ui/words';
import { cancellationOf, ticketPhrases } from './wording';

const phrases = {
  search: { en: 'Name or e-mail address', fr: 'Nom ou adresse e-mail' },
  fileName: { en: 'guests-{day}.csv', fr: 'public-{day}.csv' },
  none: { en: 'No booking yet', fr: 'Aucune réservation pour l’instant' },
  noMatch: { en: 'No booking by that name', fr: 'Aucune réservation à ce nom' },
  complimentary: { en: 'Complimentary', fr: 'Invitation' },
  door: { en: 'Sold at the door', fr: 'Vente sur place' },
  due: { en: '{amount} at the door', fr: '{amount} sur place' },
  admitted: { en: '{count} in', fr: '{count, plural, one {# entrée} other {# entrées}}' },
  refund: { en: 'Refund', fr: 'Rembourser' },
  refundQuestion: { en: 'Refund {amount} to {name}?', fr: 'Rembourser {amount} à {name} ?' },
  cancel: { en: 'Cancel the order', fr: 'Annuler la commande' },
  cancelQuestion: { en: 'Cancel the order of {name}?', fr: 'Annuler la commande de {name} ?' },
  keep: { en: 'Keep the order', fr: 'Garder la commande' },
  consequence: {
    en: 'Its tickets stop being valid, and its places go back on sale. This cannot be undone.',
    fr: 'Ses billets ne seront plus valables, et ses places seront remises en vente. Cette action est définitive.',
  },
};

export function GuestList({ event }: { event: EventDetail }): ReactNode {
  const t = useTranslate();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const pages = usePages(listGuests, { params: { id: event.id }, query: { q }, keepPrevious: true });
  const download = useDownload(exportGuests);
  const day = wallTime(event.startsAt, event.timeZone).slice(0, 10);
  const open = !event.removed && isOn(event.status);
  return (
    <Column fill>
      <SearchBox label={t(phrases.search)} value={typed} onChange={setTyped} />
      <Row inset wrap spread>
        {open && (
          <Button kind="text" icon={mdiGiftOutline} label={t(ticketPhrases.give)} href={`/events/${event.id}/give`} />
        )}
        <Button
          kind="text"
          icon={mdiTrayArrowDown}
          label={t(words.exportCsv)}
          busy={download.busy}
          onPress={() => download.run({ id: event.id }, t(phrases.fileName, { day }))}
        />
      </Row>
      <PagedList
        pages={pages}
        empty={{ icon: mdiAccountGroupOutline, title: t(q ? phrases.noMatch : phrases.none) }}
        renderItem={(order) => <GuestRow key={order.id} order={order} />}
      />
    </Column>
  );
}

function GuestRow({ order }: { order: GuestOrder }): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const { email, places, total, dueAtDoor, currency, channel, tickets } = order;
  const cancellation = cancellationOf(order);
  const admitted = tickets.filter(({ admittedAt }) => admittedAt).length;
  const summary = dotted(
    t(eventPhrases.places, { count: places }),
    channel !== 'website' && t(phrases[channel]),
    total > 0 && format.money(total, currency),
    dueAtDoor > 0 && t(phrases.due, { amount: format.money(dueAtDoor, currency) }),
    admitted > 0 && t(phrases.admitted, { count: admitted }),
  );
  return (
    <Row inset gap={16} style={{ paddingVertical: 10 }}>
      <Column fill>
        <Text kind="strong">{order.name || t(ticketPhrases.noName)}</Text>
        {email !== '' && (
          <Text selectable kind="small" tone="muted">
            {email}
          </Text>
        )}
        <Text kind="small" tone="muted">
          {summary}
        </Text>
        {cancellation && <Status label={t(cancellation)} tone="accent" />}
      </Column>
      <RefundButton order={order} />
    </Row>
  );
}

function RefundButton({ order }: { order: GuestOrder }): ReactNode {
  const t = useTranslate();
  const amount = useFormat().money(order.total, order.currency);
  const refund = useAction(refundOrder);
  const name = order.name || t(ticketPhrases.noName);
  const retries = order.refund === 'failed';
  if (order.status !== 'confirmed' && !retries) return null;
  const paid = order.total > 0;
  const question = {
    title: t(paid ? phrases.refundQuestion : phrases.cancelQuestion, { amount, name }),
    text: t(phrases.consequence),
    action: t(paid ? phrases.refund : phrases.cancel),
    cancel: t(phrases.keep),
  };
  const verb = paid ? phrases.refund : words.cancel;
  const label = t(retries ? words.retry : verb);
  return (
    <Button
      kind="text"
      label={label}
      spokenLabel={`${label}, ${name}`}
      busy={refund.busy}
      onPress={() => refund.run({ params: { id: order.id } }, retries ? undefined : question)}
    />
  );
}
