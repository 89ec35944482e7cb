import type { Application } from '@coulisses/contract/applications';

export type Decision = 'shortlisted' | 'declined';

export function isDecidable({ applicant, status, offerId }: Application): boolean {
  return applicant !== null && offerId === null && status !== 'withdrawn' && status !== 'hired';
}

/** Without ids, it declines everyone left. */
export function answerHref(opportunityId: string, status: Decision = 'declined', ids?: string[]): string {
  return `/opportunities/${opportunityId}/answer?status=${status}${ids ? `&ids=${ids.join(',')}` : ''}`;
}
