import { sellAtDoor } from '@coulisses/contract/door';
import { type EventDetail, getEvent } from '@coulisses/contract/events';
import { maxPlacesPerOrder } from '@coulisses/contract/orders';
import { placesLeftLabel } from '@coulisses/contract/rules/places-left';
import { ticketPrice } from '@coulisses/contract/rules/ticket-price';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Quantity } from '@/features/tickets/Quantity';
import { useRead } from '@/platform/api/hooks';
import { useFormat } from '@/platform/format';
import { useLanguage, useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { FormBody } from '@/ui/form/FormBody';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Column } from '@/ui/layout';
import { goBack } from '@/ui/moves';
import { Fresh, Screen } from '@/ui/Screen';
import { Status } from '@/ui/Status';
import { ErrorText, Gone } from '@/ui/states';
import { toast } from '@/ui/toast';
import { words } from '@/ui/words';

const phrases = {
  title: { en: 'Sell at the door', fr: 'Vente sur place' },
  take: { en: 'Take {amount} and admit', fr: 'Encaisser {amount} et faire entrer' },
  admit: { en: 'Admit', fr: 'Faire entrer' },
  sold: {
    en: '{count, plural, one {# place} other {# places}} sold and admitted',
    fr: '{count, plural, one {# place vendue et validée} other {# places vendues et validées}}',
  },
};

export function DoorSaleScreen(): ReactNode {
  const query = useRead(getEvent, { params: useRouteId(), staleTime: 0 });
  return (
    <Screen title={useTranslate()(phrases.title)}>
      <Fresh query={query}>{(event) => (event.viewerKeepsDoor ? <Sale event={event} /> : <Gone />)}</Fresh>
    </Screen>
  );
}

function Sale({ event }: { event: EventDetail }): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  const format = useFormat();
  const form = useForm(sellAtDoor, {
    params: { id: event.id },
    defaults: { name: '', tickets: [] },
    onSaved({ tickets }) {
      toast(t(phrases.sold, { count: tickets.length }));
      goBack();
    },
  });
  const { field, fieldState } = useController({ control: form.fields.control, name: 'tickets' });
  const quantityOf = (id: string): number => field.value.find(({ typeId }) => typeId === id)?.quantity ?? 0;
  const room = field.value.reduce((left, { quantity }) => left - quantity, maxPlacesPerOrder);
  const total = event.ticketTypes.reduce((sum, { id, price }) => sum + price * quantityOf(id), 0);
  const amount = format.money(total, event.ticketTypes[0]?.currency ?? 'EUR');
  const placesLeft = placesLeftLabel(event, language);
  return (
    <FormBody disposable form={form} submitLabel={total > 0 ? t(phrases.take, { amount }) : t(phrases.admit)}>
      <Column>
        {placesLeft && <Status label={placesLeft} tone="accent" />}
        {event.ticketTypes.map((type) => (
          <Quantity
            key={type.id}
            name={type.name}
            detail={ticketPrice({ ...type, payAtDoor: false }, language)}
            value={quantityOf(type.id)}
            least={0}
            most={quantityOf(type.id) + room}
            onChange={(quantity) =>
              field.onChange([...field.value.filter(({ typeId }) => typeId !== type.id), { typeId: type.id, quantity }])
            }
          />
        ))}
        <ErrorText message={(fieldState.error?.root ?? fieldState.error)?.message} />
      </Column>
      <TextField optional form={form} name="name" label={t(words.name)} autoCapitalize="words" />
    </FormBody>
  );
}
