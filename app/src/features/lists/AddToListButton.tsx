import { listTalentLists, putOnList, type TalentList } from '@coulisses/contract/talent-lists';
import { mdiCheck, mdiFormatListBulleted, mdiPlaylistPlus, mdiPlus } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { usePages } from '@/platform/api/hooks';
import { dotted } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations, useMe } from '@/platform/session/use-me';
import { IconButton } from '@/ui/Button';
import { ActionRow } from '@/ui/ListRow';
import { Hairline } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { Sheet } from '@/ui/Sheet';
import { follow } from '@/ui/Tappable';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { listPhrases } from './wording';

const phrases = {
  add: { en: 'Add to a private list', fr: 'Ajouter à une liste privée' },
  added: { en: 'Added to “{name}”.', fr: 'Profil ajouté à « {name} ».' },
  note: { en: 'Add a note', fr: 'Ajouter une note' },
  already: { en: 'Already on it', fr: 'Y figure déjà' },
  none: { en: 'No lists yet', fr: 'Aucune liste pour le moment' },
};

/** On a profile, for someone who runs an organisation. */
export function AddToListButton({ userId }: { userId: string }): ReactNode {
  const t = useTranslate();
  const [open, setOpen] = useState(false);
  const own = useMe().id === userId;
  if (useManagedOrganisations().length === 0 || own) return null;
  return (
    <>
      <IconButton icon={mdiPlaylistPlus} label={t(phrases.add)} onPress={() => setOpen(true)} />
      {open && <ListPicker userId={userId} onClose={() => setOpen(false)} />}
    </>
  );
}

function ListPicker({ userId, onClose }: { userId: string; onClose(): void }): ReactNode {
  const t = useTranslate();
  function goTo(href: string): void {
    onClose();
    follow({ href });
  }
  return (
    <Sheet tall title={t(phrases.add)} onClose={onClose}>
      <ActionRow
        inset
        icon={mdiPlus}
        label={t(listPhrases.create)}
        onPress={() => goTo(`/lists/new?userId=${userId}`)}
      />
      <Hairline inset />
      <PagedList
        pages={usePages(listTalentLists, { query: { userId } })}
        renderItem={(list) =>
          list.holds ? (
            <ActionRow
              inset
              icon={mdiCheck}
              label={list.name}
              detail={dotted(t(phrases.already), list.organisation.name)}
              onPress={() => goTo(`/lists/${list.id}`)}
            />
          ) : (
            <AddRow list={list} userId={userId} onDone={onClose} />
          )
        }
        empty={{ icon: mdiFormatListBulleted, title: t(phrases.none), text: t(listPhrases.privacy) }}
      />
    </Sheet>
  );
}

function AddRow({
  list: { id, name, size, organisation },
  userId,
  onDone,
}: {
  list: TalentList;
  userId: string;
  onDone(): void;
}): ReactNode {
  const t = useTranslate();
  const add = useAction(putOnList, () =>
    toast(t(phrases.added, { name }), { label: t(phrases.note), href: `/lists/${id}/note?userId=${userId}` }),
  );
  function choose(): void {
    // The sheet would cover the toast, which also tells of a failure.
    onDone();
    void add.run({ params: { id, userId }, body: {} });
  }
  return (
    <ActionRow
      inset
      icon={mdiFormatListBulleted}
      label={name}
      detail={dotted(t(listPhrases.size, { count: size }), organisation.name)}
      onPress={choose}
    />
  );
}
