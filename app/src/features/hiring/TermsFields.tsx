import type { makeOffer } from '@coulisses/contract/hiring';
import { addDays } from '@coulisses/contract/rules/periods';
import { mdiCalendarBlankOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { type OpportunityForm, PayTerms } from '@/features/opportunities/PayFields';
import { localCurrency, localDate, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { OptionalGroup } from '@/ui/form/OptionalGroup';
import { DateField, PickerField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';
import type { FormFor } from '@/ui/form/use-form';
import { Columns } from '@/ui/layout';
import { DatePicker } from '@/ui/pickers/DatePicker';
import { words } from '@/ui/words';

export type TermsForm = FormFor<typeof makeOffer>;

const phrases = {
  role: { en: 'Role', fr: 'Poste' },
  from: { en: 'First day', fr: 'Premier jour' },
  to: { en: 'Last day', fr: 'Dernier jour' },
  pay: { en: 'State the pay', fr: 'Préciser la rémunération' },
  expiry: { en: 'Valid until', fr: 'Valable jusqu’au' },
  option: {
    en: 'It lapses then, unless you have confirmed it.',
    fr: 'Sans confirmation de votre part, l’option expire à cette date.',
  },
  offer: { en: 'It lapses then, unless it is accepted.', fr: 'Sans acceptation, la proposition expire à cette date.' },
};

const endOf = (day: string): string => new Date(`${day}T23:59:59`).toISOString();

export const usualExpiry = (): string => endOf(addDays(localDate(new Date()), 7));

/** What an option and an offer have in common. */
export function TermsFields({ form, kind }: { form: TermsForm; kind: 'option' | 'offer' }): ReactNode {
  const t = useTranslate();
  const format = useFormat();
  const blankPay = { kind: 'amount', currency: localCurrency(useMe().profile.countryCode), unit: 'day' };
  return (
    <>
      <TextField form={form} name="role" label={t(phrases.role)} />
      <Columns>
        <DateField optional={kind === 'offer'} form={form} name="from" label={t(phrases.from)} />
        <DateField optional={kind === 'offer'} form={form} name="to" label={t(phrases.to)} />
      </Columns>
      <OptionalGroup form={form} name="pay" label={t(phrases.pay)} blank={blankPay} absent={null}>
        <PayTerms form={form as unknown as OpportunityForm} />
      </OptionalGroup>
      <PickerField
        form={form}
        name="expiresAt"
        label={t(phrases.expiry)}
        hint={t(phrases[kind])}
        icon={mdiCalendarBlankOutline}
        describe={format.day}
        picker={({ chosen, onPick, ...sheet }) => (
          <DatePicker {...sheet} chosen={chosen && localDate(new Date(chosen))} onPick={(day) => onPick(endOf(day))} />
        )}
      />
      <TextField optional form={form} name="message" label={t(words.message)} lines={3} />
    </>
  );
}
