import { foldWords } from '@coulisses/contract/rules/fold';

/** Folded, and without the small words of `filler`. For each topic, the likeliest heading comes first. */
const headings = {
  title:
    'titre, title, intitule, job title, titre poste, intitule poste, titre offre, intitule offre, titre annonce, position title, nom poste, nom offre, libelle, libelle poste, poste, poste pourvoir, position, job, job name, offre, offre emploi, annonce, opportunity, vacancy, listing, role, emploi, nom, name',
  description:
    'description, descriptif, description poste, descriptif poste, description offre, job description, mission, missions, detail, details, presentation, texte, text, summary, resume, contenu',
  requirements:
    'profil recherche, profil, profil souhaite, requirements, prerequis, pre requis, exigences, qualifications, competences, competences requises, skills, person specification',
  field: 'domaine, field, discipline, secteur, secteur activite, sector, filiere, industry, art form',
  trade: 'metier, trade, profession, fonction, occupation, craft',
  contract:
    'contrat, type contrat, contract, contract type, type contract, nature contrat, employment type, job type, type emploi, type',
  place:
    'ville, city, commune, town, lieu, lieu travail, localisation, location, job location, place, localite, adresse, address',
  country: 'pays, country',
  deadline:
    'date limite, deadline, date limite candidature, date limite candidatures, date limite depot, date limite reponse, date limite pour postuler, limite, limite candidature, cloture, date cloture, cloture candidatures, fin candidatures, date fin candidature, echeance, date echeance, date butoir, date expiration, expiration, candidatures jusqu, candidature avant, postuler avant, closing date, closing, closes, application deadline, deadline date, apply by, apply before, due date, expiry date, expires, valid through',
  startsOn:
    'date debut, debut, debut contrat, date debut contrat, prise poste, date prise poste, premier jour, start, start date, starts, starts on, starting date, first day',
  endsOn: 'date fin, fin, fin contrat, date fin contrat, dernier jour, end, end date, ends, ends on, last day',
  period: 'dates, periode, dates travail, dates contrat, period, work dates',
  pay: 'remuneration, salaire, pay, salary, cachet, tarif, montant, gratification, indemnite, honoraires, rate, pay rate, fee, wage, compensation, amount, budget',
  payMax: 'remuneration max, salaire max, montant max, pay max, salary max, max pay, max salary',
  currency: 'devise, monnaie, currency',
  unit: 'unite, unit, pay unit, periodicite, per, par',
  entryFee: 'frais dossier, frais inscription, frais candidature, entry fee, application fee',
  employer: 'employeur, employer, structure, organisation, organization, compagnie, company, entreprise',
  url: 'lien, url, link, lien offre, lien annonce, page, site web, website',
};
export type Topic = keyof typeof headings;

interface Meaning {
  topic: Topic;
  rank: number;
}

/** After every listed heading. */
const looseRank = 100;

const filler = new Set('de du des d l la le les a au of the en in'.split(' '));

/** Words that qualify pay, and which `readPay` finds in the heading itself. */
const aboutPay =
  /\b(brute?|nette|net|gross|ht|ttc|min|minimum|eur|euros?|gbp|chf|cad|usd|proposee?|mensuel(le)?|annuel(le)?|horaire|journalier|journaliere|hourly|daily|weekly|monthly|annual|(par |per )?(heure|jour|semaine|mois|an|hour|day|week|month|year))\b/g;

/** Words that only say what the file is about: “Intitulé du stage”, “Lieu d’exercice”. */
const aboutFile =
  /\b(poste|offre|annonce|stage|mission|emploi|exercice|accueil|job|internship|role|indicatif|indicative)\b/g;

/** A deadline is named in endless ways, and one that is missed leaves its listing open too long. */
const aboutDeadline =
  /^(date (limite|cloture|butoir)|(date )?(fin|limite|cloture) (depot|candidatures?)|deadline|closing date)\b/;

const meanings = new Map(
  Object.entries(headings).flatMap(([topic, names]) =>
    names.split(', ').map((name, rank) => [name, { topic: topic as Topic, rank }]),
  ),
);

/** What a column or a labelled line is about. Of two headings for one topic, the lower rank is the better. */
export function meaningOf(heading: string): Meaning | undefined {
  if (heading.length > 80) return undefined;
  const key = foldWords(heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/\([^)]*\)|\[[^\]]*\]/g, ''))
    .filter((word) => !filler.has(word))
    .join(' ')
    .replace('maximum', 'max');
  const exact = meaningOfKey(key);
  const topic = exact?.topic ?? (aboutDeadline.test(key) ? 'deadline' : meaningOfKey(without(aboutFile, key))?.topic);
  return exact ?? (topic && { topic, rank: looseRank });
}

const without = (words: RegExp, key: string): string => key.replace(words, '').replace(/ +/g, ' ').trim();

function meaningOfKey(key: string): Meaning | undefined {
  const asPay = meanings.get(without(aboutPay, key));
  return meanings.get(key) ?? (asPay?.topic.startsWith('pay') ? asPay : undefined);
}
