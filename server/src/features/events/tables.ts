import type { BoxOffice, TicketType } from '@coulisses/contract/events';
import type { Field } from '@coulisses/contract/fields';
import type { Json } from '../../platform/db/json.ts';

/** What the dates of a show share. Its id is also its place in the feed. */
export interface RunRow {
  id: string;
  orgId: string;
  projectId: string | null;
  title: string;
  field: Field;
  imageId: string | null;
  cityId: string;
  timeZone: string;
  venueName: string;
  address: string;
  boxOffice: BoxOffice;
  ticketTypes: Json<TicketType[]>;
  outsideUrl: string | null;
  outsidePrice: string | null;
  reportKeyVersion: number;
  createdAt: number;
  description: string;
}

/** One date. Its row is the lock on its places, its orders and its serial numbers. */
export interface EventRow {
  id: string;
  runId: string;
  startsAt: number;
  endsAt: number;
  capacity: number | null;
  sold: number;
  held: number;
  lastSerial: number;
  /** Rises with each new time or venue, so that calendars replace their copy. */
  revision: number;
  cancelledAt: number | null;
}

export interface EventWithRun extends EventRow {
  run: RunRow;
}

/** An organisation's Stripe account. `id` is the organisation's. */
export interface SellerRow {
  id: string;
  accountId: string;
  canCharge: 0 | 1;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    runs: RunRow;
    events: EventRow;
    /** The latest report of each booking made at an outside box office. */
    outsideBookings: { eventId: string; reference: string; places: number; timestamp: number };
    sellers: SellerRow;
  }
}
