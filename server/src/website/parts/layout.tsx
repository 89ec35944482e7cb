import { legalTitles } from '@coulisses/contract/legal';
import type { FastifyReply } from 'fastify';
import type { ComponentChildren } from 'preact';
import { type PageFrame, sendPage } from '../../platform/pages/page.tsx';
import { siteStyles } from '../styles.ts';
import type { Visit } from '../visit.ts';

export const sitePhrases = {
  whatsOn: { en: 'What’s on', fr: 'À l’affiche' },
  myTickets: { en: 'My tickets', fr: 'Mes billets' },
};

const phrases = {
  site: { en: 'Site', fr: 'Site' },
  more: { en: 'More', fr: 'Plus' },
  network: { en: 'Work in the arts? Join Coulisses', fr: 'Du métier ? Rejoignez Coulisses' },
  otherLanguage: { en: 'Français', fr: 'English' },
  test: { en: 'Test server: no money moves.', fr: 'Serveur de test : aucun argent ne circule.' },
};

interface Frame extends Pick<PageFrame, 'title' | 'isPublic' | 'head' | 'styles'> {
  /** For someone’s own page, which the site’s masthead would talk over. */
  bare?: boolean;
  /** Where the page can be opened again, when it answers a form at another address. */
  path?: string;
}

export function show(
  visit: Visit,
  { path, bare, styles = siteStyles, ...frame }: Frame,
  main: ComponentChildren,
): FastifyReply {
  const { reply, request, query, language, say, services } = visit;
  const other = language === 'fr' ? 'en' : 'fr';
  const here = path ?? (request.method === 'GET' ? '' : '/whats-on');
  return sendPage(
    reply,
    { ...frame, language, styles },
    <>
      {!bare && (
        <header>
          {services.config.mode === 'local' && <p class="test-banner small">{say(phrases.test)}</p>}
          <div class="masthead">
            <nav class="wide" aria-label={say(phrases.site)}>
              <a class="brand serif" href="/whats-on">
                Coulisses
              </a>
              <a href="/whats-on">{say(sitePhrases.whatsOn)}</a>
              <a href="/tickets">{say(sitePhrases.myTickets)}</a>
            </nav>
          </div>
        </header>
      )}
      {main}
      <footer class="colophon muted small">
        <nav class="wide" aria-label={say(phrases.more)}>
          <a href="/">{say(phrases.network)}</a>
          {Object.entries(legalTitles).map(([name, title]) => (
            <a href={`/${name}`}>{say(title)}</a>
          ))}
          <a href={`${here}?${new URLSearchParams({ ...query, lang: other })}`} lang={other} hreflang={other}>
            {say(phrases.otherLanguage)}
          </a>
        </nav>
      </footer>
    </>,
  );
}
