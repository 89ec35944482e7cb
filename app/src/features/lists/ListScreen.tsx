import {
  deleteTalentList,
  exportTalentList,
  getTalentList,
  type ListedPerson,
  listListedPeople,
  putOnList,
  type TalentList,
  takeOffList,
} from '@coulisses/contract/talent-lists';
import {
  mdiAccountMinusOutline,
  mdiAccountPlusOutline,
  mdiLockOutline,
  mdiNoteEditOutline,
  mdiPencilOutline,
  mdiTableArrowDown,
  mdiTrashCanOutline,
} from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { usePages, useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { Button } from '@/ui/Button';
import { PersonRow } from '@/ui/ListRow';
import { Column, Hairline, Row } from '@/ui/layout';
import { Menu } from '@/ui/Menu';
import { goBack } from '@/ui/moves';
import { PagedList } from '@/ui/PagedList';
import { PersonPicker } from '@/ui/pickers/PersonPicker';
import { Loaded, Screen } from '@/ui/Screen';
import { Status } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';
import { useDownload } from '@/ui/use-download';
import { words } from '@/ui/words';
import { listPhrases } from './wording';

const phrases = {
  add: { en: 'Add a person', fr: 'Ajouter une personne' },
  admins: { en: 'Admins of {name} only', fr: 'Réservée aux admins de {name}' },
  how: {
    en: 'You can also add someone from their profile.',
    fr: 'Vous pouvez aussi ajouter quelqu’un depuis son profil.',
  },
  note: { en: 'Edit the note', fr: 'Modifier la note' },
  firstNote: { en: 'Add a note', fr: 'Ajouter une note' },
  takeOff: { en: 'Remove from the list', fr: 'Retirer de la liste' },
  takeOffQuestion: { en: 'Remove {name}?', fr: 'Retirer {name} ?' },
  takeOffText: { en: 'The note goes too.', fr: 'La note sera supprimée aussi.' },
  fileName: { en: 'list.csv', fr: 'liste.csv' },
  deleteQuestion: { en: 'Delete “{name}”?', fr: 'Supprimer « {name} » ?' },
  deleteText: {
    en: 'The list and its notes go, for the whole team.',
    fr: 'La liste et ses notes disparaissent pour toute l’équipe.',
  },
};

export function ListScreen(): ReactNode {
  const t = useTranslate();
  const list = useRead(getTalentList, { params: useRouteId() });
  return (
    <Screen title={list.data?.name ?? t(listPhrases.lists)} actions={list.data && <ListMenu list={list.data} />}>
      <Loaded query={list}>{(loaded) => <People list={loaded} />}</Loaded>
    </Screen>
  );
}

function ListMenu({ list: { id, name } }: { list: TalentList }): ReactNode {
  const t = useTranslate();
  const remove = useAction(deleteTalentList, goBack);
  const download = useDownload(exportTalentList);
  const question = { title: t(phrases.deleteQuestion, { name }), text: t(phrases.deleteText), action: t(words.delete) };
  return (
    <Menu
      title={name}
      items={[
        { icon: mdiPencilOutline, label: t(listPhrases.rename), href: `/lists/${id}/rename` },
        {
          icon: mdiTableArrowDown,
          label: t(words.exportCsv),
          onPress: () => download.run({ id }, t(phrases.fileName)),
        },
        {
          icon: mdiTrashCanOutline,
          label: t(words.delete),
          destroys: true,
          onPress: () => remove.run({ params: { id } }, question),
        },
      ]}
    />
  );
}

function People({ list: { id, organisation } }: { list: TalentList }): ReactNode {
  const t = useTranslate();
  const [picking, setPicking] = useState(false);
  const add = useAction(putOnList);
  function pick(person: { id: string }): void {
    setPicking(false);
    void add.run({ params: { id, userId: person.id }, body: {} });
  }
  return (
    <>
      <Column inset>
        <Status tone="muted" icon={mdiLockOutline} label={t(phrases.admins, { name: organisation.name })} />
        <Row>
          <Button
            kind="text"
            icon={mdiAccountPlusOutline}
            label={t(phrases.add)}
            busy={add.busy}
            onPress={() => setPicking(true)}
          />
        </Row>
        <Hairline />
      </Column>
      <PagedList
        pages={usePages(listListedPeople, { params: { id } })}
        renderItem={(person) => <Entry listId={id} person={person} />}
        empty={{ icon: mdiAccountPlusOutline, title: t(listPhrases.size, { count: 0 }), text: t(phrases.how) }}
      />
      {picking && <PersonPicker title={t(phrases.add)} onPick={pick} onClose={() => setPicking(false)} />}
    </>
  );
}

function Entry({ listId, person }: { listId: string; person: ListedPerson }): ReactNode {
  const t = useTranslate();
  const takeOff = useAction(takeOffList);
  const { id, displayName: name, note } = person;
  const question = note
    ? { title: t(phrases.takeOffQuestion, { name }), text: t(phrases.takeOffText), action: t(words.remove) }
    : undefined;
  const items = [
    {
      icon: mdiNoteEditOutline,
      label: t(note ? phrases.note : phrases.firstNote),
      href: `/lists/${listId}/note?userId=${id}`,
    },
    {
      icon: mdiAccountMinusOutline,
      label: t(phrases.takeOff),
      destroys: true,
      onPress: () => takeOff.run({ params: { id: listId, userId: id } }, question),
    },
  ];
  return (
    <PersonRow
      inset
      person={person}
      below={note !== '' && <Text style={{ marginTop: 4 }}>{note}</Text>}
      end={<Menu title={name} items={items} />}
    />
  );
}
