import type { Role } from '@coulisses/contract/organisations';
import type { PersonSummary } from '@coulisses/contract/summaries';
import type { Notice } from '../notifications/notify.ts';
import type { OrganisationRow } from './tables.ts';

export function invited(invitationId: string, admin: PersonSummary, { name }: OrganisationRow, role: Role): Notice {
  return {
    type: 'follower',
    title: { en: 'Invitation to a team', fr: 'Invitation dans une équipe' },
    body: {
      en: '{admin} invites you to {role, select, admin {help run} other {join}} {name}.',
      fr: '{admin} vous invite à {role, select, admin {administrer} other {rejoindre}} {name}.',
    },
    values: { admin: admin.displayName, name, role },
    targetId: invitationId,
    path: '/requests',
    actorId: admin.id,
  };
}

export function joined(person: PersonSummary, { id, name }: OrganisationRow): Notice {
  return {
    type: 'follower',
    title: { en: 'Invitation accepted', fr: 'Invitation acceptée' },
    body: { en: '{person} joined {name}.', fr: '{person} a rejoint {name}.' },
    values: { person: person.displayName, name },
    targetId: id,
    path: `/organisations/${id}/team`,
    actorId: person.id,
  };
}

const news = {
  admin: { en: 'You are now an admin of {name}.', fr: 'Vous administrez désormais {name}.' },
  member: { en: 'You are no longer an admin of {name}.', fr: 'Vous n’administrez plus {name}.' },
  removed: { en: 'You are no longer in the team of {name}.', fr: 'Vous ne faites plus partie de l’équipe de {name}.' },
  deleted: { en: '{name} has been deleted.', fr: 'La structure {name} a été supprimée.' },
};

export function teamNews(change: keyof typeof news, { id, name }: OrganisationRow): Notice {
  return {
    type: 'follower',
    title: { en: 'Team change', fr: 'Changement dans l’équipe' },
    body: news[change],
    values: { name },
    targetId: id,
    path: change === 'deleted' ? '/profile' : `/organisations/${id}`,
  };
}

export function diplomaClaimed(diplomaId: string, person: PersonSummary, title: string, school: string): Notice {
  return {
    type: 'follower',
    title: { en: 'Education to confirm', fr: 'Formation à confirmer' },
    body: {
      en: '{person} asks {school} to confirm “{title}”.',
      fr: '{person} demande à {school} de confirmer « {title} ».',
    },
    values: { person: person.displayName, title, school },
    targetId: diplomaId,
    path: '/requests',
    actorId: person.id,
  };
}

const answers = {
  confirmed: {
    title: { en: 'Education confirmed', fr: 'Formation confirmée' },
    body: { en: '{school} confirmed “{title}”.', fr: '{school} a confirmé « {title} ».' },
  },
  refused: {
    title: { en: 'Education not confirmed', fr: 'Formation non confirmée' },
    body: { en: '{school} does not confirm “{title}”.', fr: '{school} ne confirme pas « {title} ».' },
  },
};

export function diplomaAnswered(
  answer: keyof typeof answers,
  diplomaId: string,
  title: string,
  school: string,
): Notice {
  return { ...answers[answer], type: 'follower', values: { title, school }, targetId: diplomaId, path: '/profile' };
}
