import type { Language } from '@coulisses/contract/core/language';
import { fullAddress } from '@coulisses/contract/rules/full-address';
import { type VenueTime, venueTime } from '@coulisses/contract/rules/venue-time';
import { toInstant } from '../../platform/clock.ts';
import { citySummary } from '../cities/gazetteer.ts';
import type { EventWithRun } from './tables.ts';

export interface EventWording extends VenueTime {
  title: string;
  venue: string;
  address: string;
}

/** For mail, tickets and calendar files, whose reader's time zone is unknown. */
export function wordEvent({ startsAt, endsAt, run }: EventWithRun, language: Language): EventWording {
  const city = citySummary(run.cityId, language);
  const times = { startsAt: toInstant(startsAt), endsAt: toInstant(endsAt), timeZone: run.timeZone, city };
  return {
    ...venueTime(times, language),
    title: run.title,
    venue: run.venueName,
    address: fullAddress({ address: run.address, city }),
  };
}
