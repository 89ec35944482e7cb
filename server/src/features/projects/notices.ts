import type { PersonSummary } from '@coulisses/contract/summaries';
import type { Notice } from '../notifications/notify.ts';
import type { CreditRow, ProjectRow } from './tables.ts';

const wordings = {
  invited: {
    title: { en: 'Credit to accept', fr: 'Crédit à accepter' },
    body: {
      en: '{name} would like to credit you on “{title}”: {role}.',
      fr: '{name} souhaite vous créditer sur « {title} » : {role}.',
    },
  },
  claimed: {
    title: { en: 'Credit to confirm', fr: 'Crédit à confirmer' },
    body: {
      en: '{name} claims a credit on “{title}”: {role}.',
      fr: '{name} demande un crédit sur « {title} » : {role}.',
    },
  },
  agreed: {
    title: { en: 'Credit agreed', fr: 'Crédit accepté' },
    body: {
      en: '{name} agreed to the credit on “{title}”: {role}.',
      fr: '{name} a accepté le crédit sur « {title} » : {role}.',
    },
  },
  declined: {
    title: { en: 'Credit declined', fr: 'Crédit refusé' },
    body: {
      en: '{name} declined the credit on “{title}”: {role}.',
      fr: '{name} a refusé le crédit sur « {title} » : {role}.',
    },
  },
  withdrawn: {
    title: { en: 'Credit taken back', fr: 'Crédit retiré' },
    body: {
      en: '{name} took back the credit on “{title}”: {role}.',
      fr: '{name} a retiré le crédit sur « {title} » : {role}.',
    },
  },
};
export type CreditNews = keyof typeof wordings;

/** A question is about its credit, and goes once answered. An answer is about the project. */
export function creditNews(news: CreditNews, actor: PersonSummary, project: ProjectRow, credit: CreditRow): Notice {
  const asks = news === 'invited' || news === 'claimed';
  return {
    ...wordings[news],
    type: 'follower',
    values: { name: actor.displayName, title: project.title, role: credit.role },
    targetId: asks ? credit.id : project.id,
    path: asks ? '/requests' : `/projects/${project.id}`,
    actorId: actor.id,
  };
}
