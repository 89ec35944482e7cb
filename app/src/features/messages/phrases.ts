import type { Phrase } from '@coulisses/contract/core/language';

export const messagePhrases = {
  message: { en: 'Message', fr: 'Message' },
  pending: { en: 'Pending', fr: 'En attente' },
  failed: { en: 'Not sent', fr: 'Non envoyé' },
  you: { en: 'You: {text}', fr: 'Vous : {text}' },
} satisfies Record<string, Phrase>;
