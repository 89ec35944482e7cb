import type { Feature } from '../../platform/feature.ts';
import { routes } from './routes.ts';
import { serveImages } from './serve-images.ts';
import { removeFiles, sweepUpload } from './stored-files.ts';

export const uploads: Feature = { routes, jobs: [removeFiles, sweepUpload], mount: serveImages };
