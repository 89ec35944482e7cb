export const stateLabels = {
  free: { en: 'Free', fr: 'Libre' },
  option: { en: 'Under option', fr: 'Sous option' },
  busy: { en: 'Busy', fr: 'Indisponible' },
  booked: { en: 'Booked', fr: 'Engagement' },
};

export const availabilityPhrases = {
  title: { en: 'Availability', fr: 'Disponibilités' },
};
