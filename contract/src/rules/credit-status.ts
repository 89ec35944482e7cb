/**
 * `invited` waits for the holder and `claimed` for the project. `listed` is shown without a mark: its holder runs the
 * project, or the project is gone.
 */
export const creditStatuses = ['invited', 'claimed', 'listed', 'confirmed'] as const;
export type CreditStatus = (typeof creditStatuses)[number];

export const agreedStatuses: CreditStatus[] = ['listed', 'confirmed'];

interface Sides {
  viewerHolds: boolean;
  viewerRuns: boolean;
  holderRuns: boolean;
}

/** A listed credit can be confirmed after all, once its holder no longer runs the project. */
export function mayAgree(status: CreditStatus, { viewerHolds, viewerRuns, holderRuns }: Sides): boolean {
  if (status === 'invited') return viewerHolds;
  if (status === 'claimed') return viewerRuns;
  return status === 'listed' && viewerRuns && !holderRuns;
}
