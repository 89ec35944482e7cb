import { type Field, fieldLabels } from '@coulisses/contract/fields';
import { searchOrganisations, searchPeople, searchProjects } from '@coulisses/contract/search';
import { mdiMagnify } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { ProjectRow } from '@/features/projects/ProjectRow';
import { ownerName, projectPhrases } from '@/features/projects/wording';
import { usePages } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useDebounced } from '@/platform/use-debounced';
import { ChipBar } from '@/ui/Chip';
import { optionsFrom } from '@/ui/Choices';
import { OrganisationRow, PersonRow } from '@/ui/ListRow';
import { Column, Hairline } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { CommonFilterChips, type CommonFilters, FilterChip } from '@/ui/pickers/FilterChip';
import { OptionPicker } from '@/ui/pickers/OptionList';
import { Screen } from '@/ui/Screen';
import { SearchBox } from '@/ui/SearchBox';
import { Segments } from '@/ui/Segments';
import type { EmptyProps } from '@/ui/states';
import { words } from '@/ui/words';

const kinds = {
  people: { en: 'People', fr: 'Personnes' },
  organisations: words.organisations,
  projects: projectPhrases.projects,
};

const phrases = {
  box: { en: 'Name, trade or skill', fr: 'Nom, métier ou compétence' },
  projectBox: { en: 'Title or subject', fr: 'Titre ou sujet' },
  none: { en: 'Nothing matches this search', fr: 'Aucun résultat pour cette recherche' },
  advice: {
    en: 'Try fewer words, or another name for the trade.',
    fr: 'Essayez moins de mots, ou un autre nom du métier.',
  },
};

interface ResultsProps {
  query: CommonFilters & { q: string };
  empty: EmptyProps;
}

export function SearchScreen(): ReactNode {
  const t = useTranslate();
  const [typed, setTyped] = useState('');
  const [kind, setKind] = useState<keyof typeof kinds>('people');
  const [filters, setFilters] = useState<CommonFilters>({});
  const q = useDebounced(typed.trim());
  const Results = { people: People, organisations: Organisations, projects: Projects }[kind];
  const clear = Object.values(filters).some(Boolean) && { label: t(words.clearFilters), onPress: () => setFilters({}) };
  return (
    <Screen title={t(words.search)} header="tab">
      <Column gap={6}>
        <SearchBox
          label={t(kind === 'projects' ? phrases.projectBox : phrases.box)}
          value={typed}
          onChange={setTyped}
        />
        <ChipBar>
          {kind === 'projects' ? (
            <FilterChip<Field>
              name={t(words.field)}
              shown={filters.field && t(fieldLabels[filters.field])}
              onChange={(field) => setFilters({ ...filters, field })}
              picker={(props) => <OptionPicker {...props} options={optionsFrom(fieldLabels, t)} />}
            />
          ) : (
            <CommonFilterChips filters={filters} onChange={(change) => setFilters({ ...filters, ...change })} />
          )}
        </ChipBar>
      </Column>
      <Segments options={optionsFrom(kinds, t)} chosen={kind} onPick={(picked) => setKind(picked)} />
      <Hairline inset />
      <Results
        query={{ ...filters, q }}
        empty={{ icon: mdiMagnify, title: t(phrases.none), text: t(phrases.advice), action: clear }}
      />
    </Screen>
  );
}

function People({ query, empty }: ResultsProps): ReactNode {
  const pages = usePages(searchPeople, { query, keepPrevious: true });
  return <PagedList pages={pages} empty={empty} renderItem={(person) => <PersonRow inset person={person} />} />;
}

function Organisations({ query, empty }: ResultsProps): ReactNode {
  const pages = usePages(searchOrganisations, { query, keepPrevious: true });
  return (
    <PagedList pages={pages} empty={empty} renderItem={(found) => <OrganisationRow inset organisation={found} />} />
  );
}

function Projects({ query: { q, field }, empty }: ResultsProps): ReactNode {
  const pages = usePages(searchProjects, { query: { q, field }, keepPrevious: true });
  return (
    <PagedList
      pages={pages}
      empty={{ ...empty, text: undefined }}
      renderItem={(project) => <ProjectRow inset project={project} byline={ownerName(project)} />}
    />
  );
}
