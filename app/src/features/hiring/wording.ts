import type { Option } from '@coulisses/contract/hiring';
import { payText } from '@coulisses/contract/rules/opportunity-wording';
import { openStatuses } from '@coulisses/contract/rules/option-status';
import { nameOf } from '@coulisses/contract/summaries';
import { mdiCalendarClockOutline, mdiCheck, mdiCheckDecagram, mdiClockOutline, mdiClose } from '@mdi/js';
import { useFormat } from '@/platform/format';
import { useLanguage, useTranslate } from '@/platform/language';
import type { Tone } from '@/ui/Text';

export const hiringPhrases = {
  agenda: { en: 'Agenda', fr: 'Agenda' },
  hold: { en: 'Hold dates', fr: 'Poser une option' },
  makeOffer: { en: 'Make an offer', fr: 'Proposer une embauche' },
  option: { en: 'Option', fr: 'Option' },
  offer: { en: 'Offer', fr: 'Proposition d’embauche' },
  booking: { en: 'Booking', fr: 'Engagement' },
  noDates: { en: 'No dates set', fr: 'Sans dates' },
  cancel: { en: 'Cancel the booking', fr: 'Annuler l’engagement' },
  bothFit: { en: 'Both fit', fr: 'Je peux faire les deux' },
  subscription: { en: 'Calendar subscription', fr: 'Abonnement au calendrier' },
};

const phrases = {
  toAnswer: { en: 'To answer', fr: 'À vous de répondre' },
  requested: { en: 'Waiting for an answer', fr: 'En attente de réponse' },
  rank: {
    en: '{rank, selectordinal, one {#st} two {#nd} few {#rd} other {#th}} option',
    fr: '{rank, plural, =1 {1re} other {#e}} option',
  },
  behind: { en: 'If the days come free', fr: 'Si les dates se libèrent' },
  confirmed: { en: 'Confirmed', fr: 'Confirmé' },
  refused: { en: 'Refused', fr: 'Refusée' },
  released: { en: 'Withdrawn', fr: 'Retirée' },
  cancelled: { en: 'Cancelled', fr: 'Annulé' },
  lapsed: { en: 'Lapsed', fr: 'Expirée' },
  replaced: { en: 'Replaced by an offer', fr: 'Remplacée par une embauche' },
  until: { en: 'Valid until {date}', fr: 'Valable jusqu’au {date}' },
};

interface Wording {
  kind: string;
  /** The other side, with its name and its page. */
  other: Option['hirer'];
  otherName: string;
  dates: string;
  pay: string | undefined;
  expiry: string | undefined;
  standing: { label: string; icon: string; tone: Tone };
}

export function useOptionWording(option: Option): Wording {
  const t = useTranslate();
  const language = useLanguage();
  const format = useFormat();
  const { status, side, rank, from, to, pay, applicationId, wasConfirmed } = option;
  const other = side === 'person' ? option.hirer : option.person;
  // An expiry at midnight belongs to the day before.
  const lastMoment = new Date(Date.parse(option.expiresAt) - 1).toISOString();

  function standing(): Wording['standing'] {
    if (status === 'confirmed') return { label: t(phrases.confirmed), icon: mdiCheckDecagram, tone: 'confirmed' };
    if (status === 'requested' && side === 'person') {
      return { label: t(phrases.toAnswer), icon: mdiClockOutline, tone: 'accent' };
    }
    if (status === 'requested') return { label: t(phrases.requested), icon: mdiClockOutline, tone: 'muted' };
    if (rank === 1) return { label: t(phrases.rank, { rank }), icon: mdiCheck, tone: 'confirmed' };
    if (status === 'accepted') {
      return {
        label: rank ? t(phrases.rank, { rank }) : t(phrases.behind),
        icon: mdiCalendarClockOutline,
        tone: 'ink',
      };
    }
    const ending = status === 'cancelled' && !wasConfirmed ? 'released' : status;
    return { label: t(phrases[ending]), icon: mdiClose, tone: 'muted' };
  }

  return {
    kind: t(hiringPhrases[wasConfirmed ? 'booking' : applicationId ? 'offer' : 'option']),
    other,
    otherName: nameOf(other),
    dates: format.dateRange(from, to) || t(hiringPhrases.noDates),
    pay: pay ? payText(pay, language) : undefined,
    expiry: openStatuses.includes(status) ? t(phrases.until, { date: format.day(lastMoment) }) : undefined,
    standing: standing(),
  };
}
