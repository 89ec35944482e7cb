import { createHmac } from 'node:crypto';
import { createEvent, getEvent } from '@coulisses/contract/events';
import { getReportKey } from '@coulisses/contract/outside-sales';
import { cities } from './cast.ts';

export const fullPrice = { name: 'Full price', price: 1800, currency: 'EUR' };
export const freeEntry = { name: 'Free entry', price: 0, currency: 'EUR' };
export const atTheDoor = { name: 'At the door', price: 1000, currency: 'EUR', payAtDoor: true };

export const eventInput = {
  title: 'Marée basse',
  description: 'A solo about what the sea leaves behind.',
  startsAt: '2037-06-12T18:00:00Z',
  endsAt: '2037-06-12T19:15:00Z',
  cityId: cities.lyon,
  venueName: 'La Halle aux Grains',
  address: '8 quai des Arts',
  ticketed: true,
  capacity: 40,
  ticketTypes: [fullPrice],
};

export const soldOutside = {
  ticketTypes: [],
  bookingUrl: 'https://tickets.example.test/maree',
  priceLabel: '€12 to €24',
};

export const publishEvent = (admin, changes = {}) =>
  admin.call(createEvent, { body: { ...eventInput, orgId: admin.orgId, ...changes } });

/** The same evening, so many days after the default date. */
export const daysLater = (days, changes = {}) => ({
  startsAt: new Date(Date.parse(eventInput.startsAt) + days * 86_400_000).toISOString(),
  endsAt: new Date(Date.parse(eventInput.endsAt) + days * 86_400_000).toISOString(),
  capacity: eventInput.capacity,
  ...changes,
});

export const placesLeft = async (person, { id }) => (await person.call(getEvent, { params: { id } })).placesRemaining;

/** A booking report, as an outside box office would sign it from the docs. */
export async function signedReport(world, admin, { id }, { reference = 'A-1', places = 2, at = world.now() } = {}) {
  const { key } = await admin.call(getReportKey, { params: { id } });
  const timestamp = Math.floor(at / 1000);
  const signature = createHmac('sha256', key).update(`${id}.${timestamp}.${places}.${reference}`).digest('hex');
  return { params: { id }, body: { reference, places, timestamp, signature } };
}
