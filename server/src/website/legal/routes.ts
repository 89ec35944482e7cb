import type { Page } from '../visit.ts';

export const legalPages: Page[] = [];
