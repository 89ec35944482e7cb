import type { Feature } from '../../platform/feature.ts';
import { mergeIndex } from '../search-index/merge-index.ts';
import { routes } from './routes.ts';

export const search: Feature = { routes, jobs: [mergeIndex] };
