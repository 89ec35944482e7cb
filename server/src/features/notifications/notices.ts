import type { Notice } from './notify.ts';

const one = {
  title: { en: 'New opportunity', fr: 'Nouvelle offre' },
  body: { en: '{organisation} published “{title}”.', fr: '{organisation} a publié l’offre « {title} ».' },
};
const several = {
  title: { en: 'New opportunities', fr: 'Nouvelles offres' },
  body: {
    en: '{organisation} published “{title}” and {others, number} more.',
    fr: '{organisation} a publié « {title} » et {others, plural, one {# autre offre} other {# autres offres}}.',
  },
};

export function newOpportunities(
  { id, title, organisation }: { id: string; title: string; organisation: string },
  count: number,
): Notice {
  return {
    ...(count > 1 ? several : one),
    type: 'opportunity',
    values: { organisation, title, others: count - 1 },
    targetId: id,
    path: count > 1 ? '/opportunities' : `/opportunities/${id}`,
  };
}
