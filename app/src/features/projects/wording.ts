import type { Phrase } from '@coulisses/contract/core/language';
import type { Credit } from '@coulisses/contract/credits';
import type { ProjectCard } from '@coulisses/contract/projects';
import type { ProjectStatus } from '@coulisses/contract/summaries';
import type { Translate } from '@/platform/language';

export const statusLabels: Record<ProjectStatus, Phrase> = {
  planned: { en: 'In preparation', fr: 'En préparation' },
  active: { en: 'Under way', fr: 'En cours' },
  done: { en: 'Finished', fr: 'Terminé' },
};

export const projectPhrases = {
  project: { en: 'Project', fr: 'Projet' },
  projects: { en: 'Projects', fr: 'Projets' },
  requests: { en: 'Requests', fr: 'Demandes' },
  create: { en: 'New project', fr: 'Nouveau projet' },
  invite: { en: 'Credit someone', fr: 'Créditer quelqu’un' },
  claim: { en: 'Add my credit', fr: 'Ajouter mon crédit' },
  role: { en: 'Role', fr: 'Rôle' },
  confirmed: { en: 'Confirmed', fr: 'Confirmé' },
  confirmedBy: { en: 'Confirmed by {name}', fr: 'Confirmé par {name}' },
  invited: { en: 'Not yet accepted', fr: 'Pas encore accepté' },
  claimed: { en: 'Awaiting confirmation', fr: 'En attente de confirmation' },
};

export function ownerName({ owner }: ProjectCard): string {
  return owner.type === 'user' ? owner.person.displayName : owner.organisation.name;
}

export function standingOf({ status, confirmedBy }: Credit, t: Translate): string | undefined {
  if (status === 'invited' || status === 'claimed') return t(projectPhrases[status]);
  if (status === 'listed') return undefined;
  return confirmedBy ? t(projectPhrases.confirmedBy, { name: confirmedBy.displayName }) : t(projectPhrases.confirmed);
}
