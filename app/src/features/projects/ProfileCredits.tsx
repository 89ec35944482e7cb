import { listCollaborators, listPersonCredits } from '@coulisses/contract/credits';
import { mdiAccountMultipleCheckOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { usePages } from '@/platform/api/hooks';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { PersonRow } from '@/ui/ListRow';
import { PagedSection } from '@/ui/PagedSection';
import { Status } from '@/ui/Status';
import { YearLine } from '@/ui/YearRow';
import { CreditMark } from './CreditMark';
import { standingOf } from './wording';

const phrases = {
  credits: { en: 'Credits', fr: 'Crédits' },
  prompt: {
    en: 'Find a project that you worked on in Search, and add your credit: its lead confirms it.',
    fr: 'Retrouvez dans Recherche un projet auquel vous avez travaillé et ajoutez votre crédit : la personne qui le porte le confirmera.',
  },
  workedWith: { en: 'Worked with', fr: 'A travaillé avec' },
  shared: {
    en: '{count, plural, one {# project} other {# projects}}',
    fr: '{count, plural, one {# projet} other {# projets}}',
  },
  youToo: { en: 'You too', fr: 'Vous aussi' },
};

export function ProfileCredits({ userId, own }: { userId: string; own: boolean }): ReactNode {
  const t = useTranslate();
  return (
    <PagedSection
      title={t(phrases.credits)}
      pages={usePages(listPersonCredits, { params: { id: userId } })}
      empty={own && t(phrases.prompt)}
      renderItem={(credit) => (
        <YearLine
          year={String(credit.year)}
          title={credit.title}
          detail={dotted(credit.role, credit.project?.owner.type === 'org' && credit.project.owner.organisation.name)}
          note={standingOf(credit, t)}
          href={credit.project ? `/projects/${credit.project.id}` : undefined}
          end={<CreditMark worded credit={credit} name={credit.title} />}
        />
      )}
    />
  );
}

export function WorkedWith({ userId }: { userId: string }): ReactNode {
  const format = useFormat();
  const t = useTranslate();
  return (
    <PagedSection
      title={t(phrases.workedWith)}
      pages={usePages(listCollaborators, { params: { id: userId } })}
      renderItem={(person) => (
        <PersonRow
          person={person}
          detail={dotted(
            format.trade(person.tradeId, person.tradeForm),
            t(phrases.shared, { count: person.sharedProjects }),
          )}
          end={
            person.workedWithViewer && (
              <Status icon={mdiAccountMultipleCheckOutline} tone="confirmed" label={t(phrases.youToo)} />
            )
          }
        />
      )}
    />
  );
}
