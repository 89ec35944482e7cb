import type { PersonSummary } from '@coulisses/contract/summaries';
import type { Notice } from '../notifications/notify.ts';
import type { OpportunityRow } from '../opportunities/tables.ts';

export function newApplicant(applicant: PersonSummary, { id, title }: OpportunityRow): Notice {
  return {
    type: 'application',
    title: { en: 'New applicant', fr: 'Nouvelle candidature' },
    body: { en: '{name} applied to “{title}”.', fr: '{name} a postulé à « {title} ».' },
    values: { name: applicant.displayName, title },
    targetId: id,
    path: `/opportunities/${id}/applicants`,
    actorId: applicant.id,
  };
}

const decisions = {
  shortlisted: {
    title: { en: 'You are shortlisted', fr: 'Candidature présélectionnée' },
    body: {
      en: '{organisation} shortlisted you for “{title}”.',
      fr: '{organisation} a présélectionné votre candidature pour « {title} ».',
    },
  },
  declined: {
    title: { en: 'Application declined', fr: 'Candidature non retenue' },
    body: {
      en: '{organisation} is not taking your application for “{title}” further.',
      fr: '{organisation} ne donne pas suite à votre candidature pour « {title} ».',
    },
  },
};

/** `targetId` is the application, or the opportunity when several people are told at once. */
export function decision(
  targetId: string,
  status: keyof typeof decisions,
  organisation: string,
  title: string,
): Notice {
  return {
    ...decisions[status],
    type: 'application',
    values: { organisation, title },
    targetId,
    path: '/applications',
  };
}

export function answersDue({ id, title }: OpportunityRow, count: number): Notice {
  return {
    type: 'application',
    title: { en: 'Answers are due', fr: 'Des réponses sont attendues' },
    body: {
      en: '{count, plural, one {# applicant} other {# applicants}} to “{title}” will soon be past your reply-by date.',
      fr: '{count, plural, one {# candidature} other {# candidatures}} à « {title} » sans réponse, et la date annoncée approche.',
    },
    values: { count, title },
    targetId: id,
    path: `/opportunities/${id}/applicants`,
  };
}

export function noAnswer({ id, title }: OpportunityRow, organisation: string): Notice {
  return {
    type: 'application',
    title: { en: 'No answer in time', fr: 'Pas de réponse à la date prévue' },
    body: {
      en: '{organisation} did not answer your application for “{title}” by the date it gave. Do not keep your dates for it.',
      fr: '{organisation} n’a pas répondu à votre candidature pour « {title} » à la date annoncée. Ne gardez pas vos dates.',
    },
    values: { organisation, title },
    targetId: id,
    path: '/applications',
  };
}

export function noDecision(opportunity: OpportunityRow, organisation: string): Notice {
  return {
    ...noAnswer(opportunity, organisation),
    title: { en: 'No decision in time', fr: 'Pas de décision à la date prévue' },
    body: {
      en: '{organisation} shortlisted you for “{title}”, but gave no final answer by its date. Do not keep your dates for it.',
      fr: '{organisation} a présélectionné votre candidature pour « {title} », sans trancher à la date annoncée. Ne gardez pas vos dates.',
    },
  };
}

export function opportunityRemoved({ id, title }: OpportunityRow, organisation: string): Notice {
  return {
    type: 'application',
    title: { en: 'Opportunity removed', fr: 'Offre retirée' },
    body: { en: '{organisation} removed “{title}”.', fr: '{organisation} a retiré l’offre « {title} ».' },
    values: { organisation, title },
    targetId: id,
    path: '/applications',
  };
}
