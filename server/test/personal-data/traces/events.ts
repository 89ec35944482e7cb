import { fullPrice, publishEvent } from '../../events.ts';
import { join } from '../../memberships.ts';

const texts = {
  title: 'eventTitle',
  description: 'eventDescription',
  venueName: 'eventVenue',
  address: 'eventAddress',
};

export async function leave({ world, person, marker }) {
  const { orgId } = await world.admin();
  await join(world, orgId, person);
  const written = Object.fromEntries(Object.entries(texts).map(([field, label]) => [field, marker(label)]));
  await publishEvent(person, { orgId, ...written, ticketTypes: [{ ...fullPrice, name: marker('eventPrice') }] });
}

export const stays = [...Object.values(texts), 'eventPrice'].map((label) => ({
  label,
  tables: ['runs'],
  because: 'An event is its organisation’s, and does not record who wrote it.',
  exported: false,
}));

export const impersonal = {
  events: 'Times and counts.',
  outsideBookings: 'An outside box office’s references and counts.',
  sellers: 'An organisation’s Stripe account.',
};
