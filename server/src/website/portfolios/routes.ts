import type { Page } from '../visit.ts';

export const portfolioPages: Page[] = [];
