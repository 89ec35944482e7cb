import { expect } from 'vitest';
import { preview } from '../../../test/imports.ts';
import { test } from '../../../test/world.ts';
import { cityById } from '../cities/gazetteer.ts';

/** Previews one row for each key, in a French organisation's file, and gives what `read` makes of it. */
async function readings(world, heading, cases, read) {
  const cells = Object.keys(cases);
  const lines = cells.map((cell, at) => `${cell};Offre ${at}`);
  const { rows } = await preview(await world.admin(), [`${heading};Nom`, ...lines].join('\n'));
  return Object.fromEntries(rows.map((row, at) => [cells[at], row.problem ? 'problem' : read(row)]));
}

test('pay is what the cell says, or not stated', async ({ world }) => {
  const cases = {
    '1 200,50 €': '1200.5 EUR',
    '1.200 €': '1200 EUR',
    '１８０ €': '180 EUR',
    '12,5 €/h': '12.5 EUR hour',
    '30 à 35 k€ brut annuel': '30000 35000 EUR year',
    '£180–220 a day + travel': '180 220 GBP day',
    'CHF 4’500': '4500 CHF',
    '150 € par jour, frais de transport en sus': '150 EUR day',
    '1500 €, 3 jours par semaine': '1500 EUR',
    'Prix de 5 000 € et exposition d’un mois': '5000 EUR',
    'Groupe 4 CCNEAC': 'agreement',
    'Non rémunéré (repas 10 €)': 'unpaid',
    'Bénévole, défraiement 20 € par jour': 'unpaid',
    'Selon profil + tickets restaurant 8 €': null,
    '£100 a show, rehearsals unpaid': '100 GBP performance',
    'Hors convention': null,
    'Jusqu’à 2 000 €': null,
    '1500 XOF': null,
    '$25/hr': null,
    '#DIV/0!': null,
  };
  const amount = ({ min, max, currency, unit }) => [min / 100, max / 100, currency, unit].filter(Boolean).join(' ');
  const read = ({ pay }) => pay && (pay.kind === 'amount' ? amount(pay) : pay.kind);
  expect(await readings(world, 'Rémunération', cases, read)).toEqual(cases);
});

test('a deadline is read, left unstated or named as a problem', async ({ world }) => {
  const cases = {
    'Paris;15-mars-27': '2027-03-15',
    'Paris;1er avril 2027': '2027-04-01',
    'Paris;avant le 15/03/2027 à 18h': '2027-03-15',
    'Paris;46461': '2027-03-15',
    'Paris;2027-03-15T23:59:59Z': '2027-03-15',
    'Montréal;2027-03-16T03:59:59Z': '2027-03-15',
    'Montréal;2027-03-16T00:00:00Z': '2027-03-16',
    'Paris;dès que possible': null,
    'Paris;fin mars': 'problem',
    'Paris;15 mars': 'problem',
    'Paris;15/03/2027 ou 20/03/2027': 'problem',
  };
  expect(await readings(world, 'Ville;Date limite', cases, (row) => row.deadline)).toEqual(cases);
});

test('a place gives its own city, never a namesake', async ({ world }) => {
  const cases = {
    '75011 Paris': 'Paris, Île-de-France',
    'Paris (11)': 'Paris, Île-de-France',
    'Paris et tournée': 'Paris, Île-de-France',
    'La Villette, Paris': 'Paris, Île-de-France',
    'Opéra, Lille': 'Lille, Hauts-de-France',
    '93 - ST DENIS': 'Saint-Denis, Île-de-France',
    'Saint-Denis (974)': 'Saint-Denis, Reunion',
    'Valence (82)': 'Valence, Occitanie',
    '13003 Marseille': "Marseille, Provence-Alpes-Côte d'Azur",
    '10115 Berlin': 'Berlin, State of Berlin',
    Bruxelles: 'Brussels, Brussels Capital',
    'Buffalo, New York': 'Buffalo, New York',
    'New York City NY USA': 'New York, New York',
    'Cambridge, MA': 'Cambridge, Massachusetts',
    'Toronto ON CA': 'Toronto, Ontario',
    'Miami AK USA': 'problem',
    Lorraine: 'problem',
    'Remote USA': 'problem',
  };
  const read = ({ city }) => `${city.name}, ${cityById(city.id, 'en').region}`;
  expect(await readings(world, 'Lieu', cases, read)).toEqual(cases);
});

test('a title gives a trade only when it names one, and a total is no listing', async ({ world }) => {
  const cases = {
    'Habilleur·se (H/F)': 'dresser',
    'Stage manager': 'stage-manager',
    'Cherche perchman pour un court métrage': 'boom-operator',
    'Director of Development': null,
    'Sr. Product Manager - University of Leeds': null,
    'Total général': 'problem',
  };
  expect(await readings(world, 'Titre', cases, (row) => row.tradeId)).toEqual(cases);
});
