import type { createOpportunity } from '@coulisses/contract/opportunities';
import { currencies } from '@coulisses/contract/rules/money';
import { payKindLabels, payUnitLabels } from '@coulisses/contract/rules/opportunity-wording';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { localCurrency } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { optionsFrom } from '@/ui/Choices';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { OptionalGroup } from '@/ui/form/OptionalGroup';
import { SelectField } from '@/ui/form/PickerField';
import { NumberField } from '@/ui/form/TextField';
import type { FormFor } from '@/ui/form/use-form';
import { Columns } from '@/ui/layout';
import { opportunityPhrases } from './wording';

export type OpportunityForm = FormFor<typeof createOpportunity>;

const phrases = {
  stated: { en: 'State the pay', fr: 'Préciser la rémunération' },
  amount: { en: 'Amount', fr: 'Montant' },
  most: { en: 'Up to', fr: 'Jusqu’à' },
  currency: { en: 'Currency', fr: 'Devise' },
  unit: { en: 'Per', fr: 'Unité' },
  fee: { en: 'Applicants pay an entry fee', fr: 'Des frais de dossier sont demandés' },
  feeAmount: { en: 'Entry fee', fr: 'Frais de dossier' },
  feeCurrency: { en: 'Currency of the fee', fr: 'Devise des frais' },
};

const currencyOptions = currencies.map((value) => ({ value, label: value }));

/** With `optional`, pay can be left unstated, as a source may leave it. */
export function PayFields({ form, optional }: { form: OpportunityForm; optional?: boolean }): ReactNode {
  const t = useTranslate();
  const local = localCurrency(useMe().profile.countryCode);
  const currency = useWatch({ control: form.fields.control, name: 'pay.currency' }) ?? local;
  const terms = <PayTerms form={form} />;
  return (
    <>
      {optional ? (
        <OptionalGroup
          form={form}
          name="pay"
          label={t(phrases.stated)}
          blank={{ kind: 'amount', currency, unit: 'day' }}
          absent={null}
        >
          {terms}
        </OptionalGroup>
      ) : (
        terms
      )}
      <OptionalGroup form={form} name="entryFee" label={t(phrases.fee)} blank={{ currency }} absent={null}>
        <Columns>
          <NumberField money form={form} name="entryFee.amount" label={t(phrases.feeAmount)} />
          <SelectField form={form} name="entryFee.currency" label={t(phrases.feeCurrency)} options={currencyOptions} />
        </Columns>
      </OptionalGroup>
    </>
  );
}

export function PayTerms({ form }: { form: OpportunityForm }): ReactNode {
  const t = useTranslate();
  const kind = useWatch({ control: form.fields.control, name: 'pay.kind' });
  return (
    <>
      <ChoiceField
        form={form}
        name="pay.kind"
        label={t(opportunityPhrases.pay)}
        options={optionsFrom(payKindLabels, t)}
      />
      {kind === 'amount' && (
        <>
          <Columns>
            <NumberField money form={form} name="pay.min" label={t(phrases.amount)} />
            <NumberField money optional form={form} name="pay.max" label={t(phrases.most)} />
          </Columns>
          <Columns>
            <SelectField form={form} name="pay.currency" label={t(phrases.currency)} options={currencyOptions} />
            <SelectField form={form} name="pay.unit" label={t(phrases.unit)} options={optionsFrom(payUnitLabels, t)} />
          </Columns>
        </>
      )}
    </>
  );
}
