import { fieldLabels } from '@coulisses/contract/fields';
import type { identityInput } from '@coulisses/contract/profiles';
import { tradeForms, tradeLabel } from '@coulisses/contract/trades/catalogue';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { useTranslate } from '@/platform/language';
import { optionsFrom } from '@/ui/Choices';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { AvatarField } from '@/ui/form/ImageFields';
import { CityField, TradeField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';
import type { Form } from '@/ui/form/use-form';
import { words } from '@/ui/words';

type Identity = Partial<z.input<typeof identityInput>>;

const phrases = {
  photo: { en: 'Photo', fr: 'Photo' },
  name: { en: 'Your name', fr: 'Votre nom' },
  nameHint: { en: 'As it appears in the credits.', fr: 'Tel qu’il figure au générique.' },
  trade: { en: 'Main trade', fr: 'Métier principal' },
  form: { en: 'In French, shown as', fr: 'Intitulé affiché' },
  fields: { en: 'Fields', fr: 'Domaines' },
};

/** What onboarding asks for, and the profile's first editor. */
export function IdentityFields<Values extends Identity>(props: { form: Form<Values>; userId: string }): ReactNode {
  const t = useTranslate();
  const form = props.form as unknown as Form<Identity>;
  const { displayName = '', tradeId = '', tradeForm } = useWatch({ control: form.fields.control });
  const forms = tradeForms.map((value) => ({ value, label: tradeLabel(tradeId, 'fr', value) }));
  const gendered = forms.some(({ label }) => label !== forms[0]?.label);
  return (
    <>
      <AvatarField
        optional
        form={form}
        name="photoId"
        label={t(phrases.photo)}
        face={(photoId) => ({ id: props.userId, displayName, photoId })}
      />
      <TextField
        form={form}
        name="displayName"
        label={t(phrases.name)}
        hint={t(phrases.nameHint)}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TradeField form={form} name="tradeId" label={t(phrases.trade)} tradeForm={tradeForm} />
      {gendered && <ChoiceField form={form} name="tradeForm" label={t(phrases.form)} options={forms} />}
      <ChoiceField form={form} name="fields" label={t(phrases.fields)} options={optionsFrom(fieldLabels, t)} />
      <CityField form={form} name="cityId" label={t(words.city)} />
    </>
  );
}
