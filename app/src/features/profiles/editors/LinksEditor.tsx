import { profileLimits } from '@coulisses/contract/profiles';
import { mdiPlus } from '@mdi/js';
import { Fragment, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { TextField, webAddressInput } from '@/ui/form/TextField';
import { Column, Hairline } from '@/ui/layout';
import { sectionTitles } from '../wording';
import { ProfileEditor, type ProfileForm } from './ProfileEditor';

const phrases = {
  address: { en: 'Address of link {number}', fr: 'Adresse du lien {number}' },
  label: { en: 'Name of link {number}', fr: 'Nom du lien {number}' },
  example: { en: 'Showreel', fr: 'Bande démo' },
  remove: { en: 'Remove link {number}', fr: 'Retirer le lien {number}' },
  add: { en: 'Add a link', fr: 'Ajouter un lien' },
};

const blank = { label: '', url: '' };

export function LinksEditor(): ReactNode {
  const t = useTranslate();
  return (
    <ProfileEditor title={t(sectionTitles.links)} pick={({ links }) => ({ links: links.length > 0 ? links : [blank] })}>
      {(form) => <Links form={form} />}
    </ProfileEditor>
  );
}

function Links({ form }: { form: ProfileForm }): ReactNode {
  const t = useTranslate();
  const { fields, append, remove } = useFieldArray({ control: form.fields.control, name: 'links' });
  return (
    <>
      {fields.map(({ id }, at) => {
        const number = at + 1;
        return (
          <Fragment key={id}>
            <TextField
              {...webAddressInput}
              form={form}
              name={`links.${at}.url`}
              label={t(phrases.address, { number })}
            />
            <Column>
              <TextField
                optional
                form={form}
                name={`links.${at}.label`}
                label={t(phrases.label, { number })}
                placeholder={t(phrases.example)}
              />
              <Column style={{ alignItems: 'flex-start' }}>
                <Button kind="text" label={t(phrases.remove, { number })} onPress={() => remove(at)} />
              </Column>
              <Hairline />
            </Column>
          </Fragment>
        );
      })}
      {fields.length < profileLimits.links && (
        <Button icon={mdiPlus} label={t(phrases.add)} onPress={() => append(blank)} />
      )}
    </>
  );
}
