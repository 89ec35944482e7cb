import { type BoxOffice, maxTicketTypes } from '@coulisses/contract/events';
import { type Currency, currencies } from '@coulisses/contract/rules/money';
import { mdiPlus } from '@mdi/js';
import { type ReactNode, useRef } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { localCurrency } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { Button } from '@/ui/Button';
import { Choices, optionsFrom } from '@/ui/Choices';
import { CheckField } from '@/ui/form/ChoiceField';
import { Field } from '@/ui/form/Field';
import { NumberField, TextField, webAddressInput } from '@/ui/form/TextField';
import { Column, Columns } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { ErrorText } from '@/ui/states';
import { words } from '@/ui/words';
import { CardPayments } from '../CardPayments';
import { Entry } from './Entry';
import type { EventForm, EventValues } from './event-form';

const phrases = {
  tickets: { en: 'Tickets', fr: 'Billets' },
  type: { en: 'Ticket type {number}', fr: 'Tarif {number}' },
  price: { en: 'Price', fr: 'Prix' },
  atDoor: { en: 'Paid at the door', fr: 'Payable sur place' },
  currency: { en: 'Currency', fr: 'Devise' },
  add: { en: 'Add a ticket type', fr: 'Ajouter un tarif' },
  page: { en: 'Booking page', fr: 'Page de réservation' },
  priceLabel: { en: 'Price shown', fr: 'Prix affiché' },
  priceExample: { en: '€12 to €24', fr: 'De 12 à 24 €' },
};

const boxOfficeLabels = {
  none: { en: 'No tickets', fr: 'Entrée libre' },
  website: { en: 'Sold on Coulisses', fr: 'Vendus sur Coulisses' },
  outside: { en: 'Sold elsewhere', fr: 'Billetterie externe' },
};

const usualTypes = [
  { name: { en: 'Full price', fr: 'Plein tarif' }, price: null },
  { name: { en: 'Reduced', fr: 'Tarif réduit' }, price: null },
  { name: { en: 'Free', fr: 'Gratuit' }, price: 0 },
];

type TypeValues = NonNullable<EventValues['ticketTypes']>[number];

export function TicketFields({ form, orgId }: { form: EventForm; orgId: string | undefined }): ReactNode {
  const t = useTranslate();
  const { control, getValues, setValue, clearErrors } = form.fields;
  const types = useFieldArray({ control, name: 'ticketTypes' });
  const { errors } = useFormState({ control });
  const [ticketed, bookingUrl, typed] = useWatch({ control, name: ['ticketed', 'bookingUrl', 'ticketTypes'] });
  const homeCurrency = localCurrency(useMe().profile.countryCode);
  const currency = typed?.[0]?.currency ?? homeCurrency;
  const sold = typeof bookingUrl === 'string' ? 'outside' : 'website';
  const boxOffice = ticketed ? sold : 'none';
  const setAside = useRef({ types: [] as TypeValues[], bookingUrl: '', priceLabel: '' });

  function newType(at: number): TypeValues {
    const usual = usualTypes[at];
    // A price left empty is refused beside its box.
    return { name: usual ? t(usual.name) : '', price: (usual?.price ?? null) as number, currency, payAtDoor: false };
  }

  /** Only the chosen box office is sent. What was typed for the other comes back with it. */
  function choose(next: BoxOffice): void {
    const kept = setAside.current;
    if (boxOffice === 'website') kept.types = getValues('ticketTypes') ?? [];
    if (boxOffice === 'outside') Object.assign(kept, { bookingUrl, priceLabel: getValues('priceLabel') });
    const ours = kept.types.length > 0 ? kept.types : [newType(0)];
    types.replace(next === 'website' ? ours : []);
    setValue('bookingUrl', next === 'outside' ? kept.bookingUrl : null, { shouldDirty: true });
    setValue('priceLabel', next === 'outside' ? kept.priceLabel : null);
    setValue('ticketed', next !== 'none', { shouldDirty: true });
    clearErrors(['ticketed', 'ticketTypes', 'bookingUrl', 'priceLabel']);
  }

  function chooseCurrency(next: Currency): void {
    for (const at of types.fields.keys()) setValue(`ticketTypes.${at}.currency`, next, { shouldDirty: true });
  }

  return (
    <Section title={t(phrases.tickets)}>
      <Column gap={12}>
        <Choices
          label={t(phrases.tickets)}
          options={optionsFrom(boxOfficeLabels, t)}
          chosen={boxOffice}
          onPick={choose}
        />
        <ErrorText message={(errors.ticketed ?? errors.ticketTypes?.root ?? errors.ticketTypes)?.message} />
        {types.fields.map(({ id }, at) => (
          <Entry
            key={id}
            title={t(phrases.type, { number: at + 1 })}
            onRemove={types.fields.length > 1 ? () => types.remove(at) : undefined}
          >
            <Columns>
              <TextField form={form} name={`ticketTypes.${at}.name`} label={t(words.name)} />
              <NumberField money form={form} name={`ticketTypes.${at}.price`} label={t(phrases.price)} />
            </Columns>
            <CheckField form={form} name={`ticketTypes.${at}.payAtDoor`} label={t(phrases.atDoor)} />
          </Entry>
        ))}
        {boxOffice === 'website' && (
          <>
            {types.fields.length < maxTicketTypes && (
              <Button
                icon={mdiPlus}
                label={t(phrases.add)}
                onPress={() => types.append(newType(types.fields.length), { shouldFocus: false })}
              />
            )}
            <Field label={t(phrases.currency)}>
              <Choices
                label={t(phrases.currency)}
                options={currencies.map((value) => ({ value, label: value }))}
                chosen={currency}
                onPick={chooseCurrency}
              />
            </Field>
            {orgId && <CardPayments orgId={orgId} />}
          </>
        )}
        {boxOffice === 'outside' && (
          <>
            <TextField
              {...webAddressInput}
              form={form}
              name="bookingUrl"
              label={t(phrases.page)}
              placeholder="https://"
            />
            <TextField
              form={form}
              name="priceLabel"
              label={t(phrases.priceLabel)}
              placeholder={t(phrases.priceExample)}
            />
          </>
        )}
      </Column>
    </Section>
  );
}
