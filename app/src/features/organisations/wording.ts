import type { Phrase } from '@coulisses/contract/core/language';
import type { Diploma } from '@coulisses/contract/diplomas';
import type { Role } from '@coulisses/contract/organisations';
import type { Translate } from '@/platform/language';

export const roleLabels: Record<Role, Phrase> = {
  member: { en: 'Member', fr: 'Membre' },
  admin: { en: 'Admin', fr: 'Admin' },
};

export const organisationPhrases = {
  create: { en: 'Create an organisation', fr: 'Créer une structure' },
  name: { en: 'Organisation name', fr: 'Nom de la structure' },
  type: { en: 'Type', fr: 'Type' },
  edit: { en: 'Edit the page', fr: 'Modifier la page' },
  team: { en: 'Team', fr: 'Équipe' },
  manage: { en: 'Manage', fr: 'Gérer' },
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
