export const optionStatuses = [
  'requested',
  'accepted',
  'confirmed',
  'refused',
  'cancelled',
  'lapsed',
  'replaced',
] as const;
export type OptionStatus = (typeof optionStatuses)[number];

/** Those that lapse at the expiry. */
export const openStatuses: OptionStatus[] = ['requested', 'accepted'];
const liveStatuses: OptionStatus[] = [...openStatuses, 'confirmed'];

/** The person whose days they are, and whoever asks for them. */
export const optionSides = ['person', 'hirer'] as const;
export type OptionSide = (typeof optionSides)[number];

export const optionMoves = ['accepted', 'refused', 'confirmed', 'cancelled'] as const;
export type OptionMove = (typeof optionMoves)[number];

/** The statuses from which each side can make each move. Accepting again only says what else fits on its days. */
export const movesFrom: Record<OptionSide, Partial<Record<OptionMove, OptionStatus[]>>> = {
  person: { accepted: liveStatuses, refused: ['requested'], cancelled: ['accepted', 'confirmed'] },
  hirer: { confirmed: ['accepted'], cancelled: liveStatuses },
};
