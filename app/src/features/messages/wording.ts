import type { Phrase } from '@coulisses/contract/core/language';

export const messagePhrases = {
  pending: { en: 'Pending', fr: 'En attente' },
  failed: { en: 'Not sent', fr: 'Non envoyé' },
  removed: { en: 'Removed by a moderator', fr: 'Retiré par la modération' },
  you: { en: 'You: {text}', fr: 'Vous : {text}' },
} satisfies Record<string, Phrase>;
