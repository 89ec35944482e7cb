import type { Phrase } from '@coulisses/contract/core/language';
import type { Diploma } from '@coulisses/contract/diplomas';
import type { Role } from '@coulisses/contract/organisations';
import type { Translate } from '@/platform/language';
import type { Question } from '@/ui/confirm';
import { words } from '@/ui/words';

export const roleLabels: Record<Role, Phrase> = {
  member: { en: 'Member', fr: 'Membre' },
  admin: { en: 'Admin', fr: 'Admin' },
};

export const organisationPhrases = {
  create: { en: 'Create an organisation', fr: 'Créer une structure' },
  name: { en: 'Organisation name', fr: 'Nom de la structure' },
  type: { en: 'Type', fr: 'Type' },
  edit: { en: 'Edit the page', fr: 'Modifier la page' },
  invite: { en: 'Invite someone', fr: 'Inviter quelqu’un' },
  contact: { en: 'Contact', fr: 'Contact' },
  takeBack: { en: 'Take back this confirmation?', fr: 'Retirer cette confirmation ?' },
  entryStays: {
    en: 'The entry stays on the profile, unconfirmed.',
    fr: 'La formation reste sur le profil, sans confirmation.',
  },
};

const since = { en: 'since {year}', fr: 'depuis {year}' };

export function courseYears({ startYear, endYear }: Diploma, t: Translate): string {
  if (endYear === null) return t(since, { year: String(startYear) });
  return endYear === startYear ? String(endYear) : `${startYear}–${endYear}`;
}

export const transferPhrases = {
  label: { en: 'Transfer my rights', fr: 'Transférer mes droits' },
  text: {
    en: 'They run the organisation in your place, and you stay as a member.',
    fr: 'Cette personne administre la structure à votre place, et vous restez membre.',
  },
};

const deletion = {
  title: { en: 'Delete {name}?', fr: 'Supprimer {name} ?' },
  text: {
    en: 'Its page, projects, opportunities, posts and events go. Applicants are told and keep their history, and crews keep their credits as plain text. This cannot be undone.',
    fr: 'Sa page, ses projets, offres, publications et événements disparaissent. Les personnes qui ont postulé sont prévenues et gardent leur historique ; les équipes gardent leurs crédits en simple texte. Cette action est définitive.',
  },
};

export function deletionQuestion(t: Translate, name: string): Question {
  return { title: t(deletion.title, { name }), text: t(deletion.text), action: t(words.delete) };
}
