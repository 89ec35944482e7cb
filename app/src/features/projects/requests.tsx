import { agreeToCredit, type Credit, deleteCredit } from '@coulisses/contract/credits';
import { confirmDiploma, type Diploma, deleteDiploma } from '@coulisses/contract/diplomas';
import { acceptInvitation, deleteInvitation, type Invitation } from '@coulisses/contract/memberships';
import type { ReactNode } from 'react';
import { courseYears } from '@/features/organisations/wording';
import { useTranslate } from '@/platform/language';
import type { Question } from '@/ui/confirm';
import { OrganisationRow, PersonRow } from '@/ui/ListRow';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { ProjectRow } from './ProjectRow';
import { RequestCard } from './RequestCard';
import { ownerName } from './wording';

const phrases = {
  invitation: {
    en: '{admin} invites you to join the team {role, select, admin {as an admin} other {as a member}}.',
    fr: '{admin} vous invite à rejoindre l’équipe {role, select, admin {et à administrer la structure} other {en tant que membre}}.',
  },
  offered: {
    en: 'You are offered a credit on “{title}”: {role}.',
    fr: 'Un crédit vous est proposé sur « {title} » : {role}.',
  },
  claimed: {
    en: '{name} claims a credit on “{title}”: {role}.',
    fr: '{name} demande un crédit sur « {title} » : {role}.',
  },
  diploma: {
    en: '{name} asks {school} to confirm “{title}” ({years}).',
    fr: '{name} demande à {school} de confirmer « {title} » ({years}).',
  },
  decline: { en: 'Decline this request?', fr: 'Refuser cette demande ?' },
  declined: { en: 'It is deleted, but can be sent again.', fr: 'Elle sera supprimée, mais pourra être renvoyée.' },
};

function useDeclining(): Question {
  const t = useTranslate();
  return { title: t(phrases.decline), text: t(phrases.declined), action: t(words.decline) };
}

export function InvitationRequest({
  invitation: { id, organisation, role, invitedBy },
}: {
  invitation: Invitation;
}): ReactNode {
  const t = useTranslate();
  const [accept, decline, declining] = [useAction(acceptInvitation), useAction(deleteInvitation), useDeclining()];
  const params = { id };
  return (
    <RequestCard
      yes="accept"
      question={t(phrases.invitation, { admin: invitedBy.displayName, role })}
      busy={accept.busy || decline.busy}
      onYes={() => accept.run({ params })}
      onNo={() => decline.run({ params }, declining)}
    >
      <OrganisationRow organisation={organisation} />
    </RequestCard>
  );
}

export function CreditRequest({ credit: { id, status, person, project, title, role } }: { credit: Credit }): ReactNode {
  const t = useTranslate();
  const [agree, decline, declining] = [useAction(agreeToCredit), useAction(deleteCredit), useDeclining()];
  const params = { id };
  const offered = status === 'invited';
  return (
    <RequestCard
      yes={offered ? 'accept' : 'confirm'}
      question={t(offered ? phrases.offered : phrases.claimed, { name: person.displayName, title, role })}
      busy={agree.busy || decline.busy}
      onYes={() => agree.run({ params, body: { role } })}
      onNo={() => decline.run({ params }, declining)}
    >
      {offered && project ? (
        <ProjectRow project={project} byline={ownerName(project)} />
      ) : (
        <PersonRow person={person} />
      )}
    </RequestCard>
  );
}

export function DiplomaRequest({ diploma }: { diploma: Diploma }): ReactNode {
  const t = useTranslate();
  const [confirm, decline, declining] = [useAction(confirmDiploma), useAction(deleteDiploma), useDeclining()];
  const { id, person, school, title } = diploma;
  const params = { id };
  return (
    <RequestCard
      yes="confirm"
      question={t(phrases.diploma, {
        name: person.displayName,
        school: school.name,
        title,
        years: courseYears(diploma, t),
      })}
      busy={confirm.busy || decline.busy}
      onYes={() => confirm.run({ params })}
      onNo={() => decline.run({ params }, declining)}
    >
      <PersonRow person={person} />
    </RequestCard>
  );
}
