import { get, type Page } from '../visit.ts';
import { contact } from './contact.ts';
import { showLegalPage } from './legal-page.tsx';
import { privacy } from './privacy.ts';
import { terms } from './terms.ts';

export const legalPages: Page[] = [
  get('/terms', async (visit) => showLegalPage(visit, 'terms', terms)),
  get('/privacy', async (visit) => showLegalPage(visit, 'privacy', privacy)),
  get('/contact', async (visit) => showLegalPage(visit, 'contact', contact)),
];
