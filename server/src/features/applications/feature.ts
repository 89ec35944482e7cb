import type { Feature } from '../../platform/feature.ts';
import { chaseAnswers } from './chase-answers.ts';
import { routes } from './routes.ts';

export const applications: Feature = { routes, jobs: [chaseAnswers] };
