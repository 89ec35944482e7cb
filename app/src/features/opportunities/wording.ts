import type { Phrase } from '@coulisses/contract/core/language';
import { fieldLabels } from '@coulisses/contract/fields';
import type { ContractType, EmploymentKind, OpportunityCard, Pay, PayUnit } from '@coulisses/contract/opportunities';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';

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

export const opportunityPhrases = {
  contract: { en: 'Contract', fr: 'Contrat' },
  pay: { en: 'Pay', fr: 'Rémunération' },
  requirements: { en: 'Requirements', fr: 'Profil recherché' },
  create: { en: 'New opportunity', fr: 'Nouvelle offre' },
  myApplications: { en: 'My applications', fr: 'Mes candidatures' },
  applicants: {
    en: '{count, plural, =0 {No applicants yet} one {# applicant} other {# applicants}}',
    fr: '{count, plural, =0 {Aucune candidature} one {# candidature} other {# candidatures}}',
  },
  draft: { en: 'Draft', fr: 'Brouillon' },
  open: { en: 'Open', fr: 'Ouverte' },
  closed: { en: 'Closed', fr: 'Clôturée' },
  archived: { en: 'Removed', fr: 'Retirée' },
};

const phrases = {
  applyBy: { en: 'Apply by {date}', fr: 'Jusqu’au {date}' },
  today: { en: 'Closes today', fr: 'Dernier jour' },
  tomorrow: { en: 'Closes tomorrow', fr: 'Se termine demain' },
  passed: { en: 'Closed on {date}', fr: 'Terminée le {date}' },
  fee: { en: 'Entry fee {amount}', fr: 'Frais de dossier : {amount}' },
};

interface Wording {
  kind: string;
  pay: string;
  dates: string;
  fee: string | undefined;
  /** The deadline while it takes applications, and otherwise why it does not. */
  standing: string;
  urgent: boolean;
}

export function useWording(opportunity: OpportunityCard): Wording {
  const t = useTranslate();
  const format = useFormat();
  const { field, contractType, employmentKind, pay, startsOn, endsOn, entryFee, status, deadline } = opportunity;
  const daysLeft = (Date.parse(opportunity.closesAt) - Date.now()) / (24 * 60 * 60 * 1000);

  function payText(): string {
    if (pay.kind !== 'amount') return t(payKindLabels[pay.kind]);
    const amounts = [...new Set([pay.min, pay.max ?? pay.min])].map((amount) => format.money(amount, pay.currency));
    return `${amounts.join(' – ')} ${t(payUnitLabels[pay.unit])}`;
  }

  function standing(): string {
    if (status !== 'open') return t(opportunityPhrases[status]);
    if (!opportunity.acceptsApplications) return t(phrases.passed, { date: format.date(deadline) });
    if (daysLeft > 2) return t(phrases.applyBy, { date: format.date(deadline) });
    return t(daysLeft > 1 ? phrases.tomorrow : phrases.today);
  }

  return {
    kind: dotted(
      t(fieldLabels[field]),
      t(employmentKind ? employmentLabels[employmentKind] : contractLabels[contractType]),
    ),
    pay: payText(),
    dates: format.dateRange(startsOn, endsOn),
    fee: entryFee ? t(phrases.fee, { amount: format.money(entryFee.amount, entryFee.currency) }) : undefined,
    standing: standing(),
    urgent: opportunity.acceptsApplications && daysLeft <= 2,
  };
}
