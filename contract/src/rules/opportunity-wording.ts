import { type Language, type Phrase, translate } from '../core/language.ts';
import { fieldLabels } from '../fields.ts';
import type { ContractType, EmploymentKind, EntryFee, OpportunityCard, Pay, PayUnit } from '../opportunities.ts';
import { formatMoney } from './money.ts';

export const contractLabels: Record<ContractType, Phrase> = {
  employment: { en: 'Employment', fr: 'Emploi salarié' },
  freelance: { en: 'Freelance', fr: 'Indépendant' },
  internship: { en: 'Internship', fr: 'Stage' },
  apprenticeship: { en: 'Apprenticeship', fr: 'Alternance' },
  residency: { en: 'Residency', fr: 'Résidence' },
  commission: { en: 'Commission', fr: 'Commande' },
  volunteer: { en: 'Volunteer', fr: 'Bénévolat' },
};

export const employmentLabels: Record<EmploymentKind, Phrase> = {
  permanent: { en: 'Permanent', fr: 'CDI' },
  'fixed-term': { en: 'Fixed-term', fr: 'CDD' },
  cddu: { en: 'CDDU', fr: 'CDDU' },
};

export const payKindLabels: Record<Pay['kind'], Phrase> = {
  amount: { en: 'An amount', fr: 'Un montant' },
  agreement: { en: 'Collective-agreement rate', fr: 'Selon la convention collective' },
  unpaid: { en: 'Unpaid', fr: 'Non rémunéré' },
};

export const payUnitLabels: Record<PayUnit, Phrase> = {
  hour: { en: 'an hour', fr: 'de l’heure' },
  day: { en: 'a day', fr: 'par jour' },
  performance: { en: 'a performance', fr: 'par cachet' },
  week: { en: 'a week', fr: 'par semaine' },
  month: { en: 'a month', fr: 'par mois' },
  year: { en: 'a year', fr: 'par an' },
  page: { en: 'a page', fr: 'le feuillet' },
  total: { en: 'in all', fr: 'au total' },
};

export const notStated = {
  pay: { en: 'Pay not stated', fr: 'Rémunération non précisée' },
  deadline: { en: 'Deadline not stated', fr: 'Date limite non précisée' },
};

export const gatheredFrom = { en: 'Gathered from {source}', fr: 'Source : {source}' };

const entryFeePhrase = { en: 'Entry fee {amount}', fr: 'Frais de dossier : {amount}' };

/** "Performing arts · CDDU" */
export function kindText(
  { field, contractType, employmentKind }: Pick<OpportunityCard, 'field' | 'contractType' | 'employmentKind'>,
  language: Language,
): string {
  const contract = employmentKind ? employmentLabels[employmentKind] : contractType && contractLabels[contractType];
  return [fieldLabels[field], contract].flatMap((label) => (label ? translate(label, language) : [])).join(' · ');
}

export function payText(pay: Pay | null, language: Language): string {
  if (pay?.kind !== 'amount') return translate(pay ? payKindLabels[pay.kind] : notStated.pay, language);
  const amounts = [...new Set([pay.min, pay.max ?? pay.min])].map((sum) => formatMoney(sum, pay.currency, language));
  return amounts.join(' – ') + (pay.unit ? ` ${translate(payUnitLabels[pay.unit], language)}` : '');
}

export function entryFeeText({ amount, currency }: EntryFee, language: Language): string {
  return translate(entryFeePhrase, language, { amount: formatMoney(amount, currency, language) });
}
