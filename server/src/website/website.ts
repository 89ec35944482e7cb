import formBody from '@fastify/formbody';
import type { FastifyError } from 'fastify';
import type { Feature } from '../platform/feature.ts';
import { chosenLanguage, languageCookie } from '../platform/pages/language.ts';
import type { Refusal } from '../platform/refusal.ts';
import { appLinkFiles } from './app-links.ts';
import { bookingPages } from './booking/routes.ts';
import { eventPages } from './events/routes.ts';
import { jobPages } from './jobs/routes.ts';
import { legalPages } from './legal/routes.ts';
import { showError } from './parts/message-page.tsx';
import { portfolioPages } from './portfolios/routes.ts';
import { searchEngineFiles } from './search-engines.ts';
import { ticketPages } from './tickets/routes.ts';
import { checkParams, visitOf } from './visit.ts';

export const pages = [
  ...eventPages,
  ...bookingPages,
  ...ticketPages,
  ...jobPages,
  ...portfolioPages,
  ...legalPages,
  ...appLinkFiles,
  ...searchEngineFiles,
];

const yearInSeconds = 365 * 24 * 3600;

/** Public pages, which work with no account and no script. They call features, and hold no SQL. */
export const website: Feature = {
  async mount(server, services) {
    await server.register(formBody, { bodyLimit: 16 * 1024 });
    server.setErrorHandler<FastifyError | Refusal>((error, request, reply) =>
      showError(visitOf(services, request, reply), error),
    );
    for (const { method, path, answer } of pages) {
      server.route({
        method,
        url: path,
        async handler(request, reply) {
          const language = chosenLanguage(request);
          if (language)
            reply.setCookie(languageCookie, language, { path: '/', sameSite: 'lax', maxAge: yearInSeconds });
          const visit = visitOf(services, request, reply);
          checkParams(visit);
          return answer(visit);
        },
      });
    }
  },
};
