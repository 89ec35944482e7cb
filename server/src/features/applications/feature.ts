import type { Feature } from '../../platform/feature.ts';
import { chaseAnswers } from './chase-answers.ts';
import { eraseOldNotes } from './erase-old-notes.ts';
import { routes } from './routes.ts';

export const applications: Feature = { routes, jobs: [chaseAnswers, eraseOldNotes] };
