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

export function decision(
  applicationId: string,
  status: keyof typeof decisions,
  organisation: string,
  title: string,
): Notice {
  return {
    ...decisions[status],
    type: 'application',
    values: { organisation, title },
    targetId: applicationId,
    path: '/applications',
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
