import type { Phrase } from '@coulisses/contract/core/language';
import { mdiMagnify } from '@mdi/js';
import type { ReactNode } from 'react';
import { SaveSearchButton } from '@/features/saved/SaveSearchButton';
import { useTranslate } from '@/platform/language';
import { Column, Hairline } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { Filters } from './Filters';
import { Results } from './Results';
import { type Search, useResults } from './use-search';

const phrases = {
  advice: {
    en: 'Try fewer words, a wider radius, or another name for the trade.',
    fr: 'Essayez moins de mots, un rayon plus large, ou un autre nom du métier.',
  },
  datesAdvice: {
    en: 'Only people who share their availability are found by date.',
    fr: 'Seules les personnes qui partagent leurs disponibilités sont trouvées par date.',
  },
  ignored: { en: 'Nothing with “{words}”. Here is the rest.', fr: 'Rien avec « {words} ». Voici le reste.' },
};

interface Props {
  search: Search;
  none: Phrase;
  /** Above the results, until something is searched for. */
  header?: ReactNode;
}

/** The filters and the results of one kind. Give it that kind as its key: it keeps the last results while others load. */
export function SearchPane({ search, none, header }: Props): ReactNode {
  const t = useTranslate();
  const { kind, query, narrowed, clear } = search;
  const { pages, understood } = useResults(kind, query);
  const ignored = understood?.ignored.join(' ');
  const advice = query.freeFrom ? phrases.datesAdvice : phrases.advice;
  return (
    <>
      <Column gap={4} style={{ paddingTop: 4 }}>
        <Filters search={search} understood={understood} />
        <Hairline inset />
      </Column>
      <Results
        kind={kind}
        filters={query}
        pages={pages}
        header={
          <>
            {narrowed ? <SaveSearchButton key={JSON.stringify(query)} search={search} /> : header}
            {ignored ? (
              <Column inset style={{ paddingTop: 8 }}>
                <Text kind="small" tone="muted">
                  {t(phrases.ignored, { words: ignored })}
                </Text>
              </Column>
            ) : null}
          </>
        }
        empty={{
          icon: mdiMagnify,
          title: t(none),
          text: narrowed && kind !== 'projects' ? t(advice) : undefined,
          action: narrowed && { label: t(words.clearFilters), onPress: clear },
        }}
      />
    </>
  );
}
