import { type ReactNode, useState } from 'react';
import { projectPhrases } from '@/features/projects/wording';
import { useTranslate } from '@/platform/language';
import { optionsFrom } from '@/ui/Choices';
import { Screen } from '@/ui/Screen';
import { SearchBox } from '@/ui/SearchBox';
import { Segments } from '@/ui/Segments';
import { words } from '@/ui/words';
import { SearchPane } from './SearchPane';
import { useSearch } from './use-search';

const kinds = {
  people: { en: 'People', fr: 'Personnes' },
  organisations: words.organisations,
  projects: projectPhrases.projects,
};

const phrases = {
  box: { en: 'Name, trade, skill or city', fr: 'Nom, métier, compétence ou ville' },
  projectBox: { en: 'Title or subject', fr: 'Titre ou sujet' },
  none: { en: 'Nothing matches this search', fr: 'Aucun résultat pour cette recherche' },
};

export function SearchScreen(): ReactNode {
  const t = useTranslate();
  const [kind, setKind] = useState<keyof typeof kinds>('people');
  const search = useSearch(kind);
  return (
    <Screen title={t(words.search)} header="tab">
      <SearchBox
        label={t(kind === 'projects' ? phrases.projectBox : phrases.box)}
        value={search.typed}
        onChange={search.type}
      />
      <Segments options={optionsFrom(kinds, t)} chosen={kind} onPick={(picked) => setKind(picked)} />
      <SearchPane key={kind} search={search} none={phrases.none} />
    </Screen>
  );
}
