export const applicationStatuses = ['sent', 'shortlisted', 'declined', 'withdrawn'] as const;
export type ApplicationStatus = (typeof applicationStatuses)[number];

type Side = 'applicant' | 'admin';

const moves: Record<Side, Partial<Record<ApplicationStatus, ApplicationStatus[]>>> = {
  applicant: { sent: ['withdrawn'] },
  admin: { sent: ['shortlisted', 'declined'], shortlisted: ['declined'], declined: ['shortlisted'] },
};

export function canMove(side: Side, from: ApplicationStatus, to: ApplicationStatus): boolean {
  return moves[side][from]?.includes(to) ?? false;
}
