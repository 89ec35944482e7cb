import { expect, test } from 'vitest';
import { findByName, ticketCodeIn } from './door.ts';
import { fullAddress } from './full-address.ts';
import { availabilityLabel, placesLeftLabel } from './places-left.ts';
import { priceRange } from './ticket-price.ts';
import { venueTime, wallTime } from './venue-time.ts';

test('the count shows from 15 places down, and only for a ticketed event', () => {
  const label = (placesRemaining, language = 'en') => placesLeftLabel({ ticketed: true, placesRemaining }, language);
  expect([null, 40, 16, 15, 12, 1, 0].map((places) => label(places))).toEqual([
    ...[null, null, null],
    ...['Only 15 places left', 'Only 12 places left', 'Only 1 place left', 'Sold out'],
  ]);
  expect([12, 1, 0].map((places) => label(places, 'fr'))).toEqual([
    'Plus que 12 places',
    'Plus que 1 place',
    'Complet',
  ]);
  expect(placesLeftLabel({ ticketed: false, placesRemaining: 0 }, 'en')).toBeNull();
  expect(availabilityLabel({ ticketed: true, placesRemaining: 3, status: 'started' }, 'en')).toBe('Booking closed');
});

const inLyon = {
  startsAt: '2027-06-12T18:00:00Z',
  endsAt: '2027-06-12T19:15:00Z',
  timeZone: 'Europe/Paris',
  city: { name: 'Lyon' },
};

test('a Lyon event reads 20:00 everywhere, and names its zone where clocks differ', () => {
  expect(venueTime(inLyon, 'en', 'America/Toronto')).toMatchObject({
    day: 'Saturday 12 June 2027',
    hours: '20:00–21:15, Paris time',
  });
  expect(venueTime(inLyon, 'fr', 'America/Toronto').start).toBe('20:00, heure de Paris');
  expect(venueTime(inLyon, 'fr', 'Europe/Brussels').hours).toBe('20:00–21:15');
  expect(venueTime(inLyon, 'en').start).toBe('20:00, Paris time');
});

test('the day is the venue’s too, and an event of several days names its last', () => {
  const late = { startsAt: '2027-06-02T02:00:00Z', endsAt: '2027-06-04T04:00:00Z', timeZone: 'America/Toronto' };
  expect(venueTime({ ...late, city: { name: 'Ottawa' } }, 'fr')).toMatchObject({
    day: 'Mardi 1er juin 2027',
    dayOfMonth: '1',
    hours: '22:00 – ven. 4 juin, 00:00, heure d’Ottawa',
  });
  expect(wallTime(late.endsAt, late.timeZone)).toBe('2027-06-04T00:00');
});

test('the price in the bar never passes a paid event off as free', () => {
  const label = (...prices) =>
    priceRange(
      prices.map((price) => ({ price, currency: 'EUR', payAtDoor: false })),
      'en',
    );
  expect([label(1800), label(1800, 1250), label(0), label(0, 1800), label()]).toEqual([
    '€18',
    'From €12.50',
    'Free',
    'Free to €18',
    null,
  ]);
});

test('an address gets its town once', () => {
  const inTown = (address) => fullAddress({ address, city: { name: 'Saint-Étienne' } });
  expect(inTown('2 rue Haute')).toBe('2 rue Haute, Saint-Étienne');
  expect(inTown('2 rue Haute, 42000 saint etienne')).toBe('2 rue Haute, 42000 saint etienne');
});

test('the door finds a guest by folded name, serial number or code', () => {
  const tickets = [
    { name: 'Élodie Lecœur', serial: 1, code: 'A'.repeat(20) },
    { name: 'Łukasz Nowak', serial: 12, code: 'B'.repeat(20) },
  ];
  const found = (typed) => findByName(tickets, typed).map(({ serial }) => serial);
  expect(['lecoeur elo', 'LUKASZ', '0012', 'aaaa '.repeat(5), '%', ' '].map(found)).toEqual([
    [1],
    [12],
    [12],
    [1],
    [],
    [1, 12],
  ]);
  expect(ticketCodeIn('https://example.test')).toBeUndefined();
});
