import { type Scheduled, type VenueTime, venueTime } from '@coulisses/contract/rules/venue-time';
import { useLanguage } from '@/platform/language';

export const eventPhrases = {
  manage: { en: 'Manage events', fr: 'Gérer les événements' },
  event: { en: 'Event', fr: 'Événement' },
  events: { en: 'Events', fr: 'Événements' },
  whatsOn: { en: 'What’s on', fr: 'À l’affiche' },
  create: { en: 'New event', fr: 'Nouvel événement' },
  myTickets: { en: 'My tickets', fr: 'Mes billets' },
  boxOffice: { en: 'Box office', fr: 'Billetterie' },
  door: { en: 'Door', fr: 'Contrôle' },
  dates: { en: 'Dates', fr: 'Dates' },
  prices: { en: 'Prices', fr: 'Tarifs' },
  cancelled: { en: 'Cancelled', fr: 'Annulé' },
  places: {
    en: '{count, plural, one {# place} other {# places}}',
    fr: '{count, plural, one {# place} other {# places}}',
  },
  serial: { en: 'No. {serial}', fr: 'N° {serial}' },
};

export const periodLabels = {
  upcoming: { en: 'Upcoming', fr: 'À venir' },
  past: { en: 'Past', fr: 'Passés' },
};
export type Period = keyof typeof periodLabels;

/** Words times as they are at the venue, and names its zone when the reader's clock differs. */
export function useVenueTime(): (event: Scheduled) => VenueTime {
  const language = useLanguage();
  return (event) => venueTime(event, language, Intl.DateTimeFormat().resolvedOptions().timeZone);
}
