import type { FoundPerson } from '@coulisses/contract/search';
import { mdiCheckDecagram } from '@mdi/js';
import type { ReactNode } from 'react';
import { DatedResult } from '@/features/hiring/DatedResult';
import { dotted } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { PersonRow } from '@/ui/ListRow';
import { Column } from '@/ui/layout';
import { Status } from '@/ui/Status';
import { Reasons } from './Reasons';
import type { Filters } from './use-search';

const phrases = {
  credits: {
    en: '{count, plural, one {# confirmed project} other {# confirmed projects}}',
    fr: '{count, plural, one {# projet confirmé} other {# projets confirmés}}',
  },
  together: { en: 'worked with you', fr: 'a travaillé avec vous' },
  shared: {
    en: '{count, plural, one {# shared collaborator} other {# shared collaborators}}',
    fr: '{count, plural, one {# collègue en commun} other {# collègues en commun}}',
  },
};

export function FoundPersonRow({ person, filters }: { person: FoundPerson; filters: Filters }): ReactNode {
  const t = useTranslate();
  const { id, displayName, confirmedCredits, workedWithViewer, sharedCollaborators, availability } = person;
  const { freeFrom, freeTo } = filters;
  const link = workedWithViewer
    ? t(phrases.together)
    : sharedCollaborators > 0 && t(phrases.shared, { count: sharedCollaborators });
  const below = (
    <>
      <Reasons of={person} person={person} />
      {confirmedCredits > 0 && (
        <Status
          tone="confirmed"
          icon={mdiCheckDecagram}
          label={dotted(t(phrases.credits, { count: confirmedCredits }), link)}
        />
      )}
    </>
  );
  return (
    <Column inset>
      <PersonRow person={person} below={below} />
      {freeFrom && (
        <DatedResult
          userId={id}
          name={displayName}
          state={availability}
          period={{ from: freeFrom, to: freeTo ?? freeFrom }}
        />
      )}
    </Column>
  );
}
