import * as z from 'zod';
import type { Phrase } from './core/language.ts';
import { setOf } from './core/values.ts';

export const fields = [
  'cinema',
  'music',
  'performing-arts',
  'visual-arts',
  'literature',
  'architecture',
  'sculpture',
] as const;
export type Field = (typeof fields)[number];

export const field = z.enum(fields);
export const fieldChoice = setOf(field).min(1);

export const fieldLabels: Record<Field, Phrase> = {
  cinema: { en: 'Cinema', fr: 'Cinéma' },
  music: { en: 'Music', fr: 'Musique' },
  'performing-arts': { en: 'Performing arts', fr: 'Spectacle vivant' },
  'visual-arts': { en: 'Visual arts', fr: 'Arts visuels' },
  literature: { en: 'Literature', fr: 'Littérature' },
  architecture: { en: 'Architecture', fr: 'Architecture' },
  sculpture: { en: 'Sculpture', fr: 'Sculpture' },
};
