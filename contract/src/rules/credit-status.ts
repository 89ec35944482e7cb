/**
 * `invited` waits for the holder and `claimed` for the project. `listed` is shown without a mark: its holder runs the
 * project, or the project is gone.
 */
export const creditStatuses = ['invited', 'claimed', 'listed', 'confirmed'] as const;
export type CreditStatus = (typeof creditStatuses)[number];

export const agreedStatuses: CreditStatus[] = ['listed', 'confirmed'];
