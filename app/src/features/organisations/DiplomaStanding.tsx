import { claimDiploma, deleteDiploma } from '@coulisses/contract/diplomas';
import type { CareerEntry } from '@coulisses/contract/profiles';
import { searchOrganisations } from '@coulisses/contract/search';
import { mdiCheckDecagram, mdiClockOutline, mdiSchoolOutline } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { usePages } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useDebounced } from '@/platform/use-debounced';
import { Button } from '@/ui/Button';
import { OrganisationRow } from '@/ui/ListRow';
import { Column } from '@/ui/layout';
import { PagedList } from '@/ui/PagedList';
import { SearchBox } from '@/ui/SearchBox';
import { Sheet } from '@/ui/Sheet';
import { Status } from '@/ui/Status';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { organisationPhrases } from './wording';

const phrases = {
  ...organisationPhrases,
  ask: { en: 'Ask the school to confirm', fr: 'Faire confirmer par l’école' },
  claimed: { en: 'Awaiting {school}', fr: 'En attente de {school}' },
  confirmed: { en: 'Confirmed by {school}', fr: 'Confirmée par {school}' },
  withdraw: { en: 'Take back the confirmation', fr: 'Retirer la confirmation' },
  cancel: { en: 'Cancel the request', fr: 'Annuler la demande' },
  box: { en: 'Name of the school', fr: 'Nom de l’école' },
  none: { en: 'No school by that name', fr: 'Aucune école de ce nom' },
  advice: {
    en: 'A school needs a page on Coulisses to confirm.',
    fr: 'Pour confirmer, une école doit avoir sa page sur Coulisses.',
  },
};

/** Under an education entry: its school's word, or for its holder the way to ask for it. */
export function DiplomaStanding({ entry, own }: { entry: CareerEntry; own: boolean }): ReactNode {
  const t = useTranslate();
  if (!entry.diploma) return own && <AskSchool entry={entry} />;
  const { status, school, confirmedBy } = entry.diploma;
  const confirmed = status === 'confirmed';
  const label = t(phrases[status], {
    school: confirmedBy ? `${school.name} (${confirmedBy.displayName})` : school.name,
  });
  return (
    <Column style={{ paddingBottom: 10 }}>
      <Status
        icon={confirmed ? mdiCheckDecagram : mdiClockOutline}
        tone={confirmed ? 'confirmed' : 'muted'}
        label={label}
      />
    </Column>
  );
}

export function WithdrawDiploma({ entry: { diploma } }: { entry: CareerEntry }): ReactNode {
  const t = useTranslate();
  const withdraw = useAction(deleteDiploma);
  if (!diploma) return null;
  const confirmed = diploma.status === 'confirmed';
  const question = { title: t(phrases.takeBack), text: t(phrases.entryStays), action: t(words.remove) };
  return (
    <Button
      label={t(confirmed ? phrases.withdraw : phrases.cancel)}
      busy={withdraw.busy}
      onPress={() => withdraw.run({ params: { id: diploma.id } }, confirmed ? question : undefined)}
    />
  );
}

function AskSchool({ entry }: { entry: CareerEntry }): ReactNode {
  const t = useTranslate();
  const [open, setOpen] = useState(false);
  const claim = useAction(claimDiploma);
  function ask(schoolId: string): void {
    setOpen(false);
    void claim.run({ body: { careerEntryId: entry.id, schoolId } });
  }
  return (
    <Column style={{ alignItems: 'flex-start', marginTop: -10 }}>
      <Button
        kind="text"
        label={t(phrases.ask)}
        spokenLabel={`${t(phrases.ask)}, ${entry.title}`}
        busy={claim.busy}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet tall title={t(phrases.ask)} onClose={() => setOpen(false)}>
          <Schools named={entry.employer} onPick={ask} />
        </Sheet>
      )}
    </Column>
  );
}

function Schools({ named, onPick }: { named: string; onPick(id: string): void }): ReactNode {
  const t = useTranslate();
  const [typed, setTyped] = useState(named);
  const pages = usePages(searchOrganisations, {
    query: { q: useDebounced(typed.trim()), type: 'school' },
    keepPrevious: true,
  });
  return (
    <>
      <SearchBox label={t(phrases.box)} value={typed} onChange={setTyped} />
      <PagedList
        pages={pages}
        empty={{ icon: mdiSchoolOutline, title: t(phrases.none), text: t(phrases.advice) }}
        renderItem={(school) => <OrganisationRow inset organisation={school} onPress={() => onPick(school.id)} />}
      />
    </>
  );
}
