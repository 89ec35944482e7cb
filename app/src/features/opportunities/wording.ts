import type { OpportunityCard } from '@coulisses/contract/opportunities';
import { entryFeeText, kindText, notStated, payText } from '@coulisses/contract/rules/opportunity-wording';
import { dayMs } from '@coulisses/contract/rules/periods';
import { useFormat } from '@/platform/format';
import { useLanguage, useTranslate } from '@/platform/language';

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
  publicPage: { en: 'Also show on the public website', fr: 'Afficher aussi sur le site public' },
  publicPageHint: {
    en: 'Anyone can read it without an account, search engines too.',
    fr: 'Visible sans compte, y compris par les moteurs de recherche.',
  },
  via: { en: 'Via {source}', fr: 'Via {source}' },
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

/** What a row shows of an opportunity, or of one that is about to be imported. */
export type Listing = Omit<OpportunityCard, 'id' | 'replyBy' | 'answerRate' | 'myApplication'>;

/** Who offers it, as far as that is known. */
export function employerOf({ organisation, source }: Pick<Listing, 'organisation' | 'source'>): string {
  return organisation?.name ?? source?.employer ?? '';
}

export function useWording(opportunity: Listing): Wording {
  const t = useTranslate();
  const format = useFormat();
  const language = useLanguage();
  const { pay, startsOn, endsOn, entryFee, status, deadline } = opportunity;
  const daysLeft = (Date.parse(opportunity.closesAt) - Date.now()) / dayMs;

  function standing(): string {
    if (status !== 'open') return t(opportunityPhrases[status]);
    if (!deadline) return t(opportunity.acceptsApplications ? notStated.deadline : opportunityPhrases.closed);
    if (!opportunity.acceptsApplications) return t(phrases.passed, { date: format.date(deadline) });
    if (daysLeft > 2) return t(phrases.applyBy, { date: format.date(deadline) });
    return t(daysLeft > 1 ? phrases.tomorrow : phrases.today);
  }

  return {
    kind: kindText(opportunity, language),
    pay: payText(pay, language),
    dates: format.dateRange(startsOn, endsOn),
    fee: entryFee ? entryFeeText(entryFee, language) : undefined,
    standing: standing(),
    urgent: opportunity.acceptsApplications && deadline !== null && daysLeft <= 2,
  };
}
