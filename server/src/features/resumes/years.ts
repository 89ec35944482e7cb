import { fold } from '@coulisses/contract/rules/fold';
import { day } from '../../platform/clock.ts';

const noDate =
  /^(|n ?a|null|none|(a )?present|current|now|ongoing|today|aujourd hui|en cours|actuel(lement)?|a ce jour)$/;
const spreadsheetEpoch = Date.UTC(1899, 11, 30);

// Excel writes “Jan 2020” back as “Jan-20”, “janv.-20” or “01/01/20”.
const shortYear = /^(?:(?:\d\d? )?\p{L}{3,9}|\d\d? \d\d?) (\d\d)$/u;

/**
 * The year of a date, however it is spelled: the order of its day and month does not matter.
 * Null when there is none, or it says “present”; undefined when it cannot be told.
 */
export function yearIn(written: string, thisYear: number): number | null | undefined {
  const text = fold(written);
  if (noDate.test(text)) return null;
  const years = new Set(text.match(/(?<!\d)(19|20)\d\d(?=$|\D|[01]\d([0-3]\d)?(t|$))/g));
  if (years.size > 0) return years.size === 1 ? Number([...years][0]) : undefined;
  if (/^[12] \d{3}( 0+)?$/.test(text)) return Number(text.slice(0, 5).replace(' ', ''));
  if (/^\d{5}( \d+)?$/.test(text)) return new Date(spreadsheetEpoch + Number.parseInt(text, 10) * day).getUTCFullYear();
  const short = shortYear.exec(text)?.[1];
  if (!short) return undefined;
  // A course can end a few years from now.
  return Number(`20${short}`) <= thisYear + 10 ? Number(`20${short}`) : Number(`19${short}`);
}
