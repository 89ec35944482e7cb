import type { Page } from '../visit.ts';

export const jobPages: Page[] = [];
