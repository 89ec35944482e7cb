import type { Phrase } from '../core/language.ts';

export const applicationStatuses = ['sent', 'shortlisted', 'declined', 'withdrawn', 'hired'] as const;
export type ApplicationStatus = (typeof applicationStatuses)[number];

/** Those that still wait for a final answer. */
export const waitingStatuses: ApplicationStatus[] = ['sent', 'shortlisted'];

type Side = 'applicant' | 'admin';

/** The moves made by hand. Offers make the others. */
const moves: Record<Side, Partial<Record<ApplicationStatus, ApplicationStatus[]>>> = {
  applicant: { sent: ['withdrawn'] },
  admin: { sent: ['shortlisted', 'declined'], shortlisted: ['declined'], declined: ['shortlisted'] },
};

export function canMove(side: Side, from: ApplicationStatus, to: ApplicationStatus): boolean {
  return moves[side][from]?.includes(to) ?? false;
}

export const statusLabels: Record<ApplicationStatus, Phrase> = {
  sent: { en: 'Applied', fr: 'Candidature envoyée' },
  shortlisted: { en: 'Shortlisted', fr: 'Présélectionnée' },
  declined: { en: 'Declined', fr: 'Non retenue' },
  withdrawn: { en: 'Withdrawn', fr: 'Retirée' },
  hired: { en: 'Hired', fr: 'Embauche confirmée' },
};

export const statusLabelsForAdmin: Record<ApplicationStatus, Phrase> = {
  ...statusLabels,
  sent: { en: 'To review', fr: 'À étudier' },
};
