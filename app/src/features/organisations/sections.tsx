import { deleteDiploma, listAlumni } from '@coulisses/contract/diplomas';
import { listMembers } from '@coulisses/contract/memberships';
import type { ReactNode } from 'react';
import { usePages } from '@/platform/api/hooks';
import { dotted } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { RemoveButton } from '@/ui/Button';
import { PersonRow } from '@/ui/ListRow';
import { PagedSection } from '@/ui/PagedSection';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { courseYears, organisationPhrases } from './wording';

const phrases = {
  ...organisationPhrases,
  alumni: { en: 'Alumni', fr: 'Anciens élèves' },
  alumniPrompt: {
    en: 'People ask from their profile for their education to be confirmed. Those that you confirm appear here.',
    fr: 'Chacun peut demander depuis son profil la confirmation de sa formation. Celles que vous confirmez apparaissent ici.',
  },
};

interface Props {
  orgId: string;
  admin: boolean;
}

export function Team({ orgId, admin }: Props): ReactNode {
  const t = useTranslate();
  return (
    <PagedSection
      title={t(words.team)}
      action={admin && { label: t(words.manage), href: `/organisations/${orgId}/team` }}
      pages={usePages(listMembers, { params: { id: orgId } })}
      renderItem={(member) => <PersonRow person={member} />}
    />
  );
}

export function Alumni({ orgId, admin }: Props): ReactNode {
  const t = useTranslate();
  const takeBack = useAction(deleteDiploma);
  const question = { title: t(phrases.takeBack), text: t(phrases.entryStays), action: t(words.remove) };
  return (
    <PagedSection
      title={t(phrases.alumni)}
      pages={usePages(listAlumni, { params: { id: orgId } })}
      empty={admin && t(phrases.alumniPrompt)}
      renderItem={(diploma) => (
        <PersonRow
          person={diploma.person}
          detail={dotted(diploma.title, courseYears(diploma, t))}
          end={
            admin && (
              <RemoveButton
                name={diploma.person.displayName}
                onPress={() => takeBack.run({ params: { id: diploma.id } }, question)}
              />
            )
          }
        />
      )}
    />
  );
}
