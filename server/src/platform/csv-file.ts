import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { type Language, type Phrase, translate } from '@coulisses/contract/core/language';
import { foldWords } from '@coulisses/contract/rules/fold';
import Papa from 'papaparse';
import type { Download } from './http/route.ts';

interface Table {
  /** The file is named after it. */
  title: string;
  headings: Phrase[];
  /** Other requests run between two batches. */
  batches: AsyncIterable<unknown[][]>;
}

/** As a spreadsheet in the reader's language opens it: marked as UTF-8, with `;` in French, and with no formula. */
export function csvFile(language: Language, { title, headings, batches }: Table): Download {
  const delimiter = language === 'fr' ? ';' : ',';
  // The library's own pattern misses a formula that runs over several lines.
  const csv = (rows: unknown[][]): string => `${Papa.unparse(rows, { delimiter, escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;

  async function* lines(): AsyncGenerator<string> {
    yield `\ufeff${csv([headings.map((heading) => translate(heading, language))])}`;
    for await (const rows of batches) {
      yield csv(rows);
      await setImmediate();
    }
  }
  return { name: `${foldWords(title).join('-')}.csv`, stream: Readable.from(lines()) };
}

/** Minor units as a number that such a spreadsheet can add up. */
export function csvAmount(minorUnits: number, language: Language): string {
  return (minorUnits / 100).toFixed(2).replace('.', language === 'fr' ? ',' : '.');
}
