import type { Field } from '../fields.ts';

export interface Trade {
  /** Stored with profiles and opportunities, so it never changes. */
  id: string;
  fields: Field[];
  english: string;
  feminine: string;
  masculine: string;
  /** What people call it at work, in either language. */
  aliases: string[];
}

export function trade(
  id: string,
  fields: Field[],
  english: string,
  feminine: string,
  masculine: string,
  aliases: string = '',
): Trade {
  return { id, fields, english, feminine, masculine, aliases: aliases.split(', ').filter((alias) => alias !== '') };
}
