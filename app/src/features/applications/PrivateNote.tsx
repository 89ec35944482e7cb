import { getApplication, setPrivateNote } from '@coulisses/contract/applications';
import { mdiLockOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { FormBody } from '@/ui/form/FormBody';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { goBack } from '@/ui/moves';
import { Fresh, Screen } from '@/ui/Screen';

const phrases = {
  title: { en: 'Private note', fr: 'Note privée' },
  add: { en: 'Add a private note', fr: 'Ajouter une note privée' },
  hint: { en: 'Only your organisation’s admins read it.', fr: 'Réservée aux responsables de votre structure.' },
};

export function PrivateNoteRow({ id, text }: { id: string; text: string }): ReactNode {
  const t = useTranslate();
  return (
    <ListRow
      title={t(text ? phrases.title : phrases.add)}
      detail={text || t(phrases.hint)}
      start={<Icon path={mdiLockOutline} tone="muted" />}
      href={`/applications/${id}/note`}
    />
  );
}

export function PrivateNoteScreen(): ReactNode {
  return (
    <Screen title={useTranslate()(phrases.title)}>
      <Fresh query={useRead(getApplication, { params: useRouteId() })}>
        {({ id, privateNote }) => <Editor id={id} text={privateNote ?? ''} />}
      </Fresh>
    </Screen>
  );
}

function Editor({ id, text }: { id: string; text: string }): ReactNode {
  const t = useTranslate();
  const form = useForm(setPrivateNote, { params: { id }, defaults: { text }, onSaved: goBack });
  return (
    <FormBody form={form}>
      <TextField autoFocus form={form} name="text" label={t(phrases.title)} hint={t(phrases.hint)} lines={6} />
    </FormBody>
  );
}
