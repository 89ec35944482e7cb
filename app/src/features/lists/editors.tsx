import {
  createTalentList,
  getListedPerson,
  getTalentList,
  type ListedPerson,
  putOnList,
  renameTalentList,
  type TalentList,
} from '@coulisses/contract/talent-lists';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations } from '@/platform/session/use-me';
import { useRouteId } from '@/platform/use-route-id';
import { FormBody } from '@/ui/form/FormBody';
import { OrganisationField } from '@/ui/form/OrganisationFields';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { goBack } from '@/ui/moves';
import { Fresh, Screen } from '@/ui/Screen';
import { words } from '@/ui/words';
import { listPhrases } from './wording';

const phrases = {
  name: { en: 'Name of the list', fr: 'Nom de la liste' },
  example: { en: 'Touring crew', fr: 'Équipe de tournée' },
  note: { en: 'Note', fr: 'Note' },
};

export function NewListScreen(): ReactNode {
  const t = useTranslate();
  const { userId } = useLocalSearchParams<{ userId?: string }>();
  const managed = useManagedOrganisations();
  const form = useForm(createTalentList, {
    defaults: { name: '', orgId: managed[0]?.id ?? '', userId },
    onSaved: ({ id }) => router.replace(`/lists/${id}`),
  });
  return (
    <Screen title={t(listPhrases.create)}>
      <FormBody form={form}>
        <TextField
          autoFocus
          form={form}
          name="name"
          label={t(phrases.name)}
          placeholder={t(phrases.example)}
          hint={t(listPhrases.privacy)}
        />
        {managed.length !== 1 && <OrganisationField form={form} name="orgId" label={t(words.organisation)} />}
      </FormBody>
    </Screen>
  );
}

export function RenameListScreen(): ReactNode {
  const list = useRead(getTalentList, { params: useRouteId() });
  return (
    <Screen title={useTranslate()(listPhrases.rename)}>
      <Fresh query={list}>{(loaded) => <NameForm list={loaded} />}</Fresh>
    </Screen>
  );
}

function NameForm({ list: { id, name } }: { list: TalentList }): ReactNode {
  const form = useForm(renameTalentList, { params: { id }, defaults: { name }, onSaved: goBack });
  return (
    <FormBody form={form}>
      <TextField autoFocus form={form} name="name" label={useTranslate()(phrases.name)} />
    </FormBody>
  );
}

export function NoteScreen(): ReactNode {
  const t = useTranslate();
  const { id, userId } = useLocalSearchParams<{ id: string; userId: string }>();
  const person = useRead(getListedPerson, { params: { id, userId } });
  return (
    <Screen title={person.data?.displayName ?? t(phrases.note)}>
      <Fresh query={person}>{(loaded) => <NoteForm listId={id} person={loaded} />}</Fresh>
    </Screen>
  );
}

function NoteForm({ listId, person: { id, note } }: { listId: string; person: ListedPerson }): ReactNode {
  const t = useTranslate();
  const form = useForm(putOnList, { params: { id: listId, userId: id }, defaults: { note }, onSaved: goBack });
  return (
    <FormBody form={form}>
      <TextField autoFocus form={form} name="note" lines={6} label={t(phrases.note)} hint={t(listPhrases.privacy)} />
    </FormBody>
  );
}
