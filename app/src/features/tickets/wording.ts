import type { Phrase } from '@coulisses/contract/core/language';
import type { GuestOrder, RefundStatus } from '@coulisses/contract/orders';
import { eventPhrases } from '@/features/events/wording';

export const ticketPhrases = {
  give: { en: 'Give tickets', fr: 'Offrir des places' },
  noName: { en: 'No name', fr: 'Sans nom' },
  cameIn: { en: 'Came in at {time}', fr: 'Entrée à {time}' },
  fewer: { en: 'One fewer: {name}', fr: 'Une place de moins : {name}' },
  more: { en: 'One more: {name}', fr: 'Une place de plus : {name}' },
};

const refundLabels: Record<RefundStatus, Phrase> = {
  pending: { en: 'Refund under way', fr: 'Remboursement en cours' },
  done: { en: 'Refunded', fr: 'Remboursé' },
  failed: { en: 'Refund failed', fr: 'Échec du remboursement' },
};

/** What became of an order that no longer stands. */
export function cancellationOf({ status, refund }: GuestOrder): Phrase | undefined {
  if (status !== 'cancelled') return undefined;
  return refund ? refundLabels[refund] : eventPhrases.cancelled;
}
