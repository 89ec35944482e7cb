import { mdiBookmarkMultipleOutline, mdiFormatListBulleted } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { listPhrases } from '@/features/lists/wording';
import { savedPhrases } from '@/features/saved/wording';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations } from '@/platform/session/use-me';
import { IconButton } from '@/ui/Button';
import { optionsFrom } from '@/ui/Choices';
import { Screen } from '@/ui/Screen';
import { SearchBox } from '@/ui/SearchBox';
import { Segments } from '@/ui/Segments';
import { words } from '@/ui/words';
import { SearchPane } from './SearchPane';
import { useSearch } from './use-search';
import { kindLabels } from './wording';

const { opportunities: _, ...kinds } = kindLabels;

const phrases = {
  box: { en: 'Name, trade, skill or city', fr: 'Nom, métier, compétence ou ville' },
  projectBox: { en: 'Title or subject', fr: 'Titre ou sujet' },
  none: { en: 'Nothing matches this search', fr: 'Aucun résultat pour cette recherche' },
};

export function SearchScreen(): ReactNode {
  const t = useTranslate();
  const [kind, setKind] = useState<keyof typeof kinds>('people');
  const search = useSearch(kind);
  const isAdmin = useManagedOrganisations().length > 0;
  return (
    <Screen
      title={t(words.search)}
      header="tab"
      actions={
        <>
          {isAdmin && <IconButton icon={mdiFormatListBulleted} label={t(listPhrases.lists)} href="/lists" />}
          <IconButton icon={mdiBookmarkMultipleOutline} label={t(savedPhrases.searches)} href="/searches" />
        </>
      }
    >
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
