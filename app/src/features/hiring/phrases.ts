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
