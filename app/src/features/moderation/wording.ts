import type { Phrase } from '@coulisses/contract/core/language';
import {
  type CaseHead,
  type CaseStatus,
  type Decision,
  type Reason,
  reasonLabels,
  type Step,
} from '@coulisses/contract/moderation';

export const moderationPhrases = {
  moderation: { en: 'Moderation', fr: 'Modération' },
  sanctions: { en: 'Decisions about you', fr: 'Décisions vous concernant' },
  contest: { en: 'Contest the decision', fr: 'Contester la décision' },
} satisfies Record<string, Phrase>;

const wordFilter = { en: 'Word filter', fr: 'Filtre de mots' };

export const reasonOrFilter = (reason: Reason | null): Phrase => (reason ? reasonLabels[reason] : wordFilter);

export const stepLabels: Record<Step['action'], Phrase> = {
  dismiss: { en: 'Dismissed', fr: 'Classé sans suite' },
  remove: { en: 'Removed', fr: 'Retrait' },
  suspend: { en: 'Suspended', fr: 'Suspension' },
  uphold: { en: 'Decision upheld', fr: 'Décision maintenue' },
  restore: { en: 'Decision reversed', fr: 'Décision annulée' },
  appeal: { en: 'Contested', fr: 'Contestation' },
};

const statusLabels: Record<CaseStatus, Phrase> = {
  open: { en: 'To review', fr: 'À examiner' },
  dismissed: stepLabels.dismiss,
  removed: stepLabels.remove,
  suspended: stepLabels.suspend,
  restored: stepLabels.restore,
};

export const standingOf = ({ status, appeal }: CaseHead): Phrase =>
  appeal === 'pending' ? stepLabels.appeal : statusLabels[status];

export const ownerName = ({ person, organisation }: CaseHead): string | undefined =>
  person?.displayName ?? organisation?.name;

export const decisionWording: Record<Decision, { label: Phrase; effect: Phrase }> = {
  dismiss: {
    label: { en: 'Dismiss', fr: 'Classer sans suite' },
    effect: {
      en: 'It stays as it is. Those who reported it are told; its author is not.',
      fr: 'Rien ne change. Les personnes qui l’ont signalé sont prévenues, pas celle qui l’a publié.',
    },
  },
  remove: {
    label: { en: 'Remove', fr: 'Retirer' },
    effect: {
      en: 'It is hidden from everyone, on the website too. Its author is told why, and can contest.',
      fr: 'Ce contenu est masqué partout, site compris. La personne qui l’a publié en reçoit le motif et peut contester.',
    },
  },
  suspend: {
    label: { en: 'Remove and suspend', fr: 'Retirer et suspendre' },
    effect: {
      en: '{name} can no longer act on Coulisses, and all that they published is hidden. They are told why, and can contest.',
      fr: '{name} ne peut plus agir sur Coulisses, et tous ses contenus sont masqués. Le motif lui est envoyé, avec le moyen de contester.',
    },
  },
  uphold: {
    label: { en: 'Uphold the decision', fr: 'Maintenir la décision' },
    effect: {
      en: 'The author is told, and cannot contest this decision again.',
      fr: 'La personne concernée est prévenue, et ne pourra plus contester cette décision.',
    },
  },
  restore: {
    label: { en: 'Reverse the decision', fr: 'Annuler la décision' },
    effect: {
      en: 'Everything comes back as it was, unless another case holds it down. The author is told.',
      fr: 'Tout est rétabli, sauf ce qu’un autre dossier maintient masqué. La personne concernée est prévenue.',
    },
  },
};
