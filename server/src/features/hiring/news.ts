import type { Phrase } from '@coulisses/contract/core/language';

const place = {
  en: '{rank, selectordinal, one {#st} two {#nd} few {#rd} other {#th}} option',
  fr: '{rank, plural, =1 {1re} other {#e}} option',
};

/** An alert in the app shows no title, so each sentence stands alone. `name` is the other side's. */
export const newsWording = {
  asked: {
    title: { en: 'Can you hold these dates?', fr: 'Pouvez-vous réserver ces dates ?' },
    sentence: { en: '{name} asks you to hold dates', fr: '{name} souhaite poser une option' },
  },
  offered: {
    title: { en: 'You have an offer', fr: 'Vous avez une proposition d’embauche' },
    sentence: { en: '{name} makes you an offer', fr: '{name} vous propose une embauche' },
  },
  held: {
    title: { en: `Accepted: ${place.en}`, fr: `Acceptée : ${place.fr}` },
    sentence: { en: `{name} gives you the ${place.en}`, fr: `{name} vous donne la ${place.fr}` },
  },
  heldBehind: {
    title: { en: 'Accepted, should the days come free', fr: 'Acceptée, si les dates se libèrent' },
    sentence: {
      en: '{name} is booked, and keeps your option in reserve',
      fr: '{name} a déjà un engagement, et garde votre option en réserve',
    },
  },
  moved: {
    title: { en: `Now ${place.en}`, fr: `Désormais en ${place.fr}` },
    sentence: {
      en: `Your option with {name} is now the ${place.en}`,
      fr: `Votre option avec {name} passe en ${place.fr}`,
    },
  },
  taken: {
    title: { en: 'Another booking has these days', fr: 'Un autre engagement occupe ces dates' },
    sentence: {
      en: 'Your option with {name} now waits behind a booking',
      fr: 'Votre option avec {name} passe après un engagement',
    },
  },
  confirmed: {
    title: { en: 'Booking confirmed', fr: 'Engagement confirmé' },
    sentence: { en: '{name} confirmed your booking', fr: '{name} a confirmé votre engagement' },
  },
  hired: {
    title: { en: 'Offer accepted', fr: 'Proposition acceptée' },
    sentence: { en: '{name} accepted your offer', fr: '{name} a accepté votre proposition' },
  },
  optionRefused: {
    title: { en: 'Option refused', fr: 'Option refusée' },
    sentence: { en: '{name} refused your option', fr: '{name} a refusé votre option' },
  },
  offerRefused: {
    title: { en: 'Offer refused', fr: 'Proposition refusée' },
    sentence: { en: '{name} refused your offer', fr: '{name} a refusé votre proposition' },
  },
  optionReleased: {
    title: { en: 'Option released', fr: 'Option libérée' },
    sentence: { en: '{name} released the option', fr: '{name} a libéré l’option' },
  },
  offerReleased: {
    title: { en: 'Offer withdrawn', fr: 'Proposition retirée' },
    sentence: { en: '{name} withdrew the offer', fr: '{name} a retiré sa proposition' },
  },
  optionLapsed: {
    title: { en: 'Option lapsed', fr: 'Option expirée' },
    sentence: { en: 'Your option with {name} has lapsed', fr: 'Votre option avec {name} a expiré' },
  },
  offerLapsed: {
    title: { en: 'Offer lapsed', fr: 'Proposition expirée' },
    sentence: {
      en: 'The offer between you and {name} has lapsed',
      fr: 'La proposition entre vous et {name} a expiré',
    },
  },
  cancelled: {
    title: { en: 'Booking cancelled', fr: 'Engagement annulé' },
    sentence: { en: '{name} cancelled the booking', fr: '{name} a annulé l’engagement' },
  },
} satisfies Record<string, { title: Phrase; sentence: Phrase }>;
export type News = keyof typeof newsWording;

export const namelessCancellation = { en: 'A booking is cancelled', fr: 'Un engagement est annulé' };

/** By the side that is told. */
export const departures = {
  person: {
    en: 'Whoever asked for your dates has left Coulisses{en}',
    fr: 'La structure ou la personne qui demandait vos dates a quitté Coulisses{fr}',
  },
  hirer: {
    en: 'The person has left Coulisses: {role}{en}',
    fr: 'La personne a quitté Coulisses : {role}{fr}',
  },
};
