import type { City } from '@coulisses/contract/cities';
import type { Language, Phrase } from '@coulisses/contract/core/language';
import { issueMessages } from '@coulisses/contract/core/problem';
import type { Field } from '@coulisses/contract/fields';
import type { Guessable } from '@coulisses/contract/imports';
import { type ListingContent, listingContent } from '@coulisses/contract/opportunities';
import { cityById } from '../cities/gazetteer.ts';
import { type Entry, excerpt, worded } from './formats/entry.ts';
import type { Topic } from './formats/headings.ts';
import { certain, datesIn, hintsAtDate, localDay, readingOf, type WrittenDate } from './guess/dates.ts';
import { readPay } from './guess/pay.ts';
import { cityEnding, cityIn, namesNoCity, saysMoreThan } from './guess/place.ts';
import { fieldsIn, guessContract, statedContract, tradeIn } from './guess/work.ts';

const dateNames = ['deadline', 'startsOn', 'endsOn'] as const;
type DateName = (typeof dateNames)[number];
type Dates = Partial<Record<DateName, WrittenDate>>;

/** What stands in when a listing does not say: its organisation's own, or the operator's choice. */
export interface Defaults {
  fields: [Field, ...Field[]];
  cityId: string | null;
}

/** An entry once understood, before anyone's corrections and the order of dates are applied. */
export interface Draft {
  content: Omit<ListingContent, DateName | 'cityId'> & { cityId: string | null };
  dates: Dates;
  guessed: Guessable[];
  /** The place that it names, when that is no city we know. */
  unknownPlace?: string;
  fault?: Phrase;
}

const phrases = {
  noTitle: { en: 'The title is missing.', fr: 'Le titre est manquant.' },
  badDeadline: {
    en: 'The deadline “{text}” cannot be read as one date. Write it like 15 March 2027.',
    fr: 'La date limite « {text} » ne se lit pas comme une seule date. Écrivez-la ainsi : 15 mars 2027.',
  },
  badDate: { en: 'There is no such date as “{text}”.', fr: 'La date « {text} » n’existe pas.' },
  garbled: {
    en: 'Some letters were lost to the file’s encoding. Save it as UTF-8.',
    fr: 'Des lettres ont été perdues à l’encodage du fichier. Enregistrez-le en UTF-8.',
  },
};

const textNames = {
  title: { en: 'Title:', fr: 'Titre\u00a0:' },
  description: { en: 'Description:', fr: 'Description\u00a0:' },
  requirements: { en: 'Requirements:', fr: 'Profil recherché\u00a0:' },
};

/** No fact is this long, and the patterns that read facts need not meet one that is. */
const longestFact = 300;

/** How people fill a cell that has nothing to say. */
const blank = /^(\p{Pd}+|\?|n\/?[ac]|#n\/a|null|none|aucune?|non précisée?|not stated)$/iu;

/** A letter that was lost, or that Excel's “Macintosh” CSV leaves in place of é, è, ê and ç. */
const garbledLetter = /[\ufffd\u008d\u008f\u0090]|\p{L}Ž\p{Ll}|\p{Ll}Ž/u;

/** Reads an entry's statements, and keeps those that it cannot wholly understand for the description. */
class Reader {
  readonly leftOver = new Set<Topic>();
  fault: Phrase | undefined;
  readonly says: Entry['says'];

  constructor({ says, fault }: Entry) {
    this.says = says;
    this.fault = fault;
  }

  fact(topic: Topic): string | undefined {
    const text = this.says[topic]?.text;
    if (text && text.length > longestFact) this.leftOver.add(topic);
    return text && text.length <= longestFact && !blank.test(text) ? text : undefined;
  }

  leftOverLines(): string[] {
    return [...this.leftOver].flatMap((topic) => {
      const { label, text, inDescription } = this.says[topic] ?? {};
      return text && !inDescription ? [label, text].filter(Boolean).join(' · ') : [];
    });
  }
}

export function draftOf(entry: Entry, defaults: Defaults, hasOwner: boolean): Draft {
  if (entry.exact && cityById(entry.exact.cityId, 'en')) return exactDraft(entry.exact);
  const reader = new Reader(entry);
  const home = cityById(defaults.cityId ?? '', 'en');
  const { city, unknownPlace, cityIsStated } = readPlace(reader, home);
  const { guessed, ...work } = readWork(reader, entry.categories ?? [], defaults.fields);
  const money = readMoney(reader, (city ?? home)?.countryCode ?? '');
  const dates = readDates(reader, (city ?? home)?.timeZone ?? 'UTC');
  // The listing is shown under its owner's name, so a column of employers has nowhere else to go.
  if (hasOwner && entry.says.employer?.label && reader.fact('employer')) reader.leftOver.add('employer');
  const texts = readTexts(reader);
  return {
    content: { ...texts, ...work, ...money, cityId: city?.id ?? null },
    dates,
    guessed: cityIsStated ? guessed : [...guessed, 'cityId'],
    unknownPlace,
    fault: reader.fault,
  };
}

function exactDraft({ deadline, startsOn, endsOn, ...content }: ListingContent): Draft {
  const dates = Object.entries({ deadline, startsOn, endsOn }).flatMap(([name, date]) =>
    date ? [[name, certain(date, date)]] : [],
  );
  return { content, dates: Object.fromEntries(dates), guessed: [] };
}

function readPlace(
  reader: Reader,
  home: City | undefined,
): { city?: City; unknownPlace?: string; cityIsStated?: true } {
  const place = reader.fact('place');
  const country = home?.countryCode ?? 'FR';
  if (!place) return { city: cityEnding(reader.fact('title') ?? '', country) ?? home };
  const city = cityIn(place, reader.fact('country'), country);
  if (!city || saysMoreThan(city, place)) reader.leftOver.add('place');
  if (city) return { city, cityIsStated: true };
  return namesNoCity(place, country) ? { city: home } : { unknownPlace: excerpt(place) };
}

type Work = Pick<ListingContent, 'field' | 'tradeId' | 'contractType' | 'employmentKind'> & Pick<Draft, 'guessed'>;

function readWork(reader: Reader, categories: string[], usual: Defaults['fields']): Work {
  const title = reader.fact('title') ?? '';
  const [statedField] = fieldsIn(reader.fact('field') ?? '');
  const likely = statedField ? [statedField] : [...fieldsIn([title, ...categories].join(' ')), ...usual];
  const statedTrade = tradeIn(reader.fact('trade') ?? '', likely);
  const trade = statedTrade ?? tradeIn(title, likely);
  const field =
    statedField ?? likely.find((one) => !trade || trade.fields.includes(one)) ?? trade?.fields[0] ?? usual[0];

  const contractText = reader.fact('contract') ?? '';
  const stated = statedContract(contractText);
  if (contractText && (!stated || /[\d/]| (ou|or) /.test(contractText))) reader.leftOver.add('contract');
  const description = reader.says.description?.text.slice(0, 8000) ?? '';
  const contract = stated ?? guessContract([title, ...categories.slice(0, 20)].join(' – '), description);

  const guesses = { field: !statedField, tradeId: trade && !statedTrade, contractType: contract && !stated };
  return {
    ...(contract ?? { contractType: null, employmentKind: null }),
    field,
    tradeId: trade?.id ?? null,
    guessed: (['field', 'tradeId', 'contractType'] as const).filter((name) => guesses[name]),
  };
}

function readMoney(reader: Reader, countryCode: string): Pick<ListingContent, 'pay' | 'entryFee'> {
  function read(topic: Topic, text: string | undefined): ListingContent['pay'] {
    if (!text) return null;
    const heading = reader.says[topic]?.label ?? '';
    const { pay, whole } = readPay(text, {
      heading,
      currency: reader.fact('currency'),
      unit: reader.fact('unit'),
      countryCode,
      isFee: topic === 'entryFee',
    });
    if (!whole) reader.leftOver.add(topic);
    return pay;
  }
  const [least, most] = [reader.fact('pay'), reader.fact('payMax')];
  const pay = read('pay', least && [least, most].filter(Boolean).join(' – '));
  if (!least || reader.leftOver.has('pay')) reader.leftOver.add('payMax');
  if (!pay && (least || most)) reader.leftOver.add('currency').add('unit');
  const fee = read('entryFee', reader.fact('entryFee')?.replace(/^0+([.,]0+)? ?[€£$]?$/, ''));
  return { pay, entryFee: fee?.kind === 'amount' ? { amount: fee.min, currency: fee.currency } : null };
}

function readDates(reader: Reader, timeZone: string): Dates {
  function read(topic: Topic, count: number): WrittenDate[] {
    const text = reader.fact(topic);
    if (!text) return [];
    const dates = datesIn(localDay(text, timeZone) ?? text);
    const impossible = dates.find((date) => !readingOf(date, 'day-first'));
    if (impossible) reader.fault ??= worded(phrases.badDate, { text: impossible.written });
    else if (dates.length === count) return dates;
    // "As soon as possible" states no deadline, but "end of March" states one that must not be lost.
    else if (topic === 'deadline' && hintsAtDate(text))
      reader.fault ??= worded(phrases.badDeadline, { text: excerpt(text) });
    else reader.leftOver.add(topic);
    return [];
  }
  const [first, last] = read('period', 2);
  return {
    deadline: read('deadline', 1)[0],
    startsOn: read('startsOn', 1)[0] ?? first,
    endsOn: read('endsOn', 1)[0] ?? last,
  };
}

function readTexts(reader: Reader): Pick<ListingContent, keyof typeof textNames> {
  function read(name: keyof typeof textNames, text = ''): string {
    if (garbledLetter.test(text)) reader.fault ??= worded(phrases.garbled);
    const check = (language: Language) =>
      listingContent.shape[name].safeParse(text, { error: issueMessages(language) });
    const { data } = check('en');
    if (data !== undefined) return data;
    const why = (language: Language): string =>
      `${textNames[name][language]} ${check(language).error?.issues[0]?.message}`;
    reader.fault ??= text ? { en: why('en'), fr: why('fr') } : worded(phrases.noTitle);
    return excerpt(text, 120);
  }
  const { title, description, requirements } = reader.says;
  return {
    title: read('title', title?.text),
    description: read(
      'description',
      [description?.text, reader.leftOverLines().join('\n')].filter(Boolean).join('\n\n'),
    ),
    requirements: read('requirements', requirements?.text),
  };
}
