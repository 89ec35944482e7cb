import type { Field } from '@coulisses/contract/fields';
import type { ListingContent } from '@coulisses/contract/opportunities';
import { fold, foldWords } from '@coulisses/contract/rules/fold';
import { tradeNames, trades } from '@coulisses/contract/trades/catalogue';
import type { Trade } from '@coulisses/contract/trades/trade';
import { allNamed, firstNamed, type Vocabulary } from './vocabulary.ts';

export type Contract = Pick<ListingContent, 'contractType' | 'employmentKind'>;

/** The second ending of "régisseur·se", "technicien(ne)" or "monteur/euse". */
const inclusiveEnding =
  /(?<=\p{L}{3})[·•.\-(/](e|se|euse|ne|enne|ienne|rice|trice|ère|ere|ière|fe|ve|ive)\)?([·•.]?s)?(?!\p{L})/giu;

const singularWords = (text: string): string[] => foldWords(text).map((word) => word.replace(/(?<=...)s$/, ''));

const clauseBreak =
  /[(/:]|(?<=\s)(?:\p{Pd}|pour|sur|en|à)(?=\s)|\b(?:[hf]\/[hf]|cdd[u]?|cdi|(?:re)?cherch(?:e|ons)|une?|wanted)\b/iu;

const longestName = 7;
const tradesByName = Map.groupBy(
  trades
    .flatMap((trade) => [...tradeNames(trade.id), trade.id].map((name, at) => ({ trade, name, isAlias: at > 2 })))
    .sort((a, b) => Number(a.isAlias) - Number(b.isAlias)),
  ({ name }) => singularWords(name).join(' '),
);

/** The first trade that a text names, by its longest name. A name that several share goes to the likeliest field. */
export function tradeIn(text: string, likelyFields: Field[]): Trade | undefined {
  const plain = text.slice(0, 300).normalize('NFC').replace(inclusiveEnding, '');
  const words = singularWords(plain);
  const alone = plain.split(clauseBreak).map((clause) => singularWords(clause).join(' '));
  for (let length = Math.min(longestName, words.length); length > 0; length -= 1) {
    for (let at = 0; at + length <= words.length; at += 1) {
      const name = words.slice(at, at + length).join(' ');
      // A one-word alias counts only on its own: a "Director of Development" directs no film.
      const named = tradesByName.get(name)?.filter(({ isAlias }) => !isAlias || length > 1 || alone.includes(name));
      if (named?.length)
        return (named.find(({ trade }) => trade.fields.some((field) => likelyFields.includes(field))) ?? named[0])
          ?.trade;
    }
  }
  return undefined;
}

const fieldWords: Vocabulary<Field> = [
  ['cinema', /\b(cinema|films?|audiovisuel|tournage|metrage|television|documentaire|documentary)\b/],
  [
    'performing-arts',
    /\b(spectacles?|performing arts|arts (vivants|de la (scene|rue))|theatre|theater|danse|dance|cirque|circus|opera)\b/,
  ],
  ['music', /\b(musiques?|music|orchestre|orchestra|concerts?|choeur|choir|album)\b/],
  ['sculpture', /\bsculptures?\b/],
  [
    'visual-arts',
    /\b(arts? (visuels?|plastiques|contemporain)|(visual|fine) arts?|beaux arts|galerie|gallery|exposition|exhibition|photographie|photography|peinture)\b/,
  ],
  ['literature', /\b(litterature|literature|litteraire|literary|livres?|publishing|poesie|poetry)\b/],
  ['architecture', /\b(architecture|urbanisme)\b/],
];

export function fieldsIn(text: string): Field[] {
  return allNamed(fieldWords, fold(text));
}

const only = (contractType: Contract['contractType']): Contract => ({ contractType, employmentKind: null });

const unmistakableContracts: Vocabulary<Contract> = [
  [{ contractType: 'employment', employmentKind: 'cddu' }, /\b(cddu|cdd (u|d usage)|intermittente?s?|intermittence)\b/],
  [
    { contractType: 'employment', employmentKind: 'fixed-term' },
    /\b(cdd(?! (u|d usage)\b)|duree determinee|fixed term)\b/,
  ],
  [{ contractType: 'employment', employmentKind: 'permanent' }, /\b(cdii?|duree indeterminee)\b/],
];

const contractsInTitles: Vocabulary<Contract> = [
  ...unmistakableContracts,
  [
    only('apprenticeship'),
    /\b(alternance|alternante?|apprentissage|apprentie?|professionnalisation|apprentice(ship)?)\b/,
  ],
  [only('internship'), /\b(stagiaire|intern|internship)\b/],
  [only('residency'), /\b(residence|residency)\b/],
  [only('volunteer'), /\b(benevoles?|benevolat|volunteers?|voluntary|service civique)\b/],
  [only('freelance'), /\b(free ?lance|auto entrepreneur|self employed)\b/],
];

const statedContracts: Vocabulary<Contract> = [
  ...contractsInTitles,
  [only('internship'), /\bstage\b/],
  [only('freelance'), /\b(independante?|prestation|prestataire|contractor)\b/],
  [only('commission'), /\b(commande|commission)\b/],
  [{ contractType: 'employment', employmentKind: 'permanent' }, /\bpermanent\b/],
  [{ contractType: 'employment', employmentKind: 'fixed-term' }, /\b(temporary|saisonnier|seasonal)\b/],
  [only('employment'), /\b(emploi|salariee?|employment|employee|(full|part) time|temps (plein|partiel|complet))\b/],
];

export function statedContract(text: string): Contract | undefined {
  return firstNamed(statedContracts, fold(text));
}

/** French "Stage – régie" is an internship, and English "Stage manager" is not. */
const frenchStage = /^stage\s*(\p{Pd}\s|[:(]|de |d['’]|en |\d)|(\p{Pd}|\(|\ben)\s*stage\)?$/iu;

export function guessContract(title: string, description: string): Contract | undefined {
  const described = allNamed(unmistakableContracts, fold(description));
  return (
    firstNamed(contractsInTitles, fold(title)) ??
    (frenchStage.test(title) ? only('internship') : undefined) ??
    (described.length === 1 ? described[0] : undefined)
  );
}
