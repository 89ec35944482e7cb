import { fieldLabels } from '@coulisses/contract/fields';
import { listMembers } from '@coulisses/contract/memberships';
import {
  createOrganisation,
  getOrganisation,
  type Organisation,
  replaceOrganisation,
} from '@coulisses/contract/organisations';
import { organisationTypeLabels } from '@coulisses/contract/summaries';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { useRouteId } from '@/platform/use-route-id';
import { optionsFrom } from '@/ui/Choices';
import { ChoiceField } from '@/ui/form/ChoiceField';
import { FormBody } from '@/ui/form/FormBody';
import { AvatarField } from '@/ui/form/ImageFields';
import { CityField, SelectField } from '@/ui/form/PickerField';
import { TextField } from '@/ui/form/TextField';
import { type FormFor, useForm } from '@/ui/form/use-form';
import { goBack } from '@/ui/moves';
import { Fresh, Screen } from '@/ui/Screen';
import { Gone } from '@/ui/states';
import { words } from '@/ui/words';
import { organisationPhrases } from './wording';

const phrases = {
  ...organisationPhrases,
  logo: { en: 'Logo', fr: 'Logo' },
  fields: { en: 'Fields', fr: 'Domaines' },
  contactHint: {
    en: 'The admin who receives its messages.',
    fr: 'La personne qui reçoit les messages adressés à la structure.',
  },
};

type OrganisationForm = FormFor<typeof createOrganisation>;

export function NewOrganisationScreen(): ReactNode {
  const { profile } = useMe();
  const form = useForm(createOrganisation, {
    defaults: {
      name: '',
      type: 'company',
      description: '',
      cityId: profile.city.id,
      fields: profile.fields,
      logoId: null,
    },
    onSaved: ({ id }) => router.replace(`/organisations/${id}`),
  });
  return (
    <Screen title={useTranslate()(phrases.create)}>
      <Fields form={form} id="" />
    </Screen>
  );
}

export function EditOrganisationScreen(): ReactNode {
  const query = useRead(getOrganisation, { params: useRouteId() });
  return (
    <Screen title={useTranslate()(phrases.edit)}>
      <Fresh query={query}>
        {(loaded) => (loaded.viewerRole === 'admin' ? <Editor organisation={loaded} /> : <Gone />)}
      </Fresh>
    </Screen>
  );
}

function Editor({ organisation: { id, city, ...content } }: { organisation: Organisation }): ReactNode {
  const t = useTranslate();
  const params = { id };
  const form = useForm(replaceOrganisation, { params, defaults: { ...content, cityId: city.id }, onSaved: goBack });
  const admins = useRead(listMembers, { params }).data?.items.filter(({ role }) => role === 'admin') ?? [];
  return (
    <Fields form={form as unknown as OrganisationForm} id={id}>
      <SelectField
        form={form}
        name="contactId"
        label={t(phrases.contact)}
        hint={t(phrases.contactHint)}
        options={admins.map((admin) => ({ value: admin.id, label: admin.displayName }))}
      />
    </Fields>
  );
}

function Fields({ form, id, children }: PropsWithChildren<{ form: OrganisationForm; id: string }>): ReactNode {
  const t = useTranslate();
  const name = useWatch({ control: form.fields.control, name: 'name' });
  return (
    <FormBody form={form}>
      <AvatarField
        optional
        form={form}
        name="logoId"
        label={t(phrases.logo)}
        face={(logoId) => ({ id, name, logoId })}
      />
      <TextField form={form} name="name" label={t(phrases.name)} />
      <ChoiceField form={form} name="type" label={t(phrases.type)} options={optionsFrom(organisationTypeLabels, t)} />
      <TextField optional form={form} name="description" label={t(words.description)} lines={5} />
      <ChoiceField form={form} name="fields" label={t(phrases.fields)} options={optionsFrom(fieldLabels, t)} />
      <CityField form={form} name="cityId" label={t(words.city)} />
      {children}
    </FormBody>
  );
}
