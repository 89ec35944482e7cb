import { searchPeople } from '@coulisses/contract/search';
import type { PersonSummary } from '@coulisses/contract/summaries';
import { mdiMagnify } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { usePages } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useDebounced } from '@/platform/use-debounced';
import { PersonRow } from '../ListRow';
import { PagedList } from '../PagedList';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';

const phrases = {
  box: { en: 'Name or trade', fr: 'Nom ou métier' },
  none: { en: 'No one by that name', fr: 'Personne à ce nom' },
  advice: { en: 'They need a profile on Coulisses.', fr: 'Cette personne doit avoir un profil sur Coulisses.' },
};

export function PersonPicker({
  title,
  onPick,
  onClose,
}: {
  title: string;
  onPick(person: PersonSummary): void;
  onClose(): void;
}): ReactNode {
  const t = useTranslate();
  const [typed, setTyped] = useState('');
  const pages = usePages(searchPeople, { query: { q: useDebounced(typed.trim()) }, keepPrevious: true });
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchBox autoFocus label={t(phrases.box)} value={typed} onChange={setTyped} />
      <PagedList
        pages={pages}
        empty={{ icon: mdiMagnify, title: t(phrases.none), text: t(phrases.advice) }}
        renderItem={(person) => <PersonRow inset person={person} onPress={() => onPick(person)} />}
      />
    </Sheet>
  );
}
