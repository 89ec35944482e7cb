import { invalidInput, serverError } from '@coulisses/contract/core/problem';
import type { FastifyError, FastifyReply } from 'fastify';
import { Refusal } from '../../platform/refusal.ts';
import type { Visit } from '../visit.ts';
import { show, sitePhrases } from './layout.tsx';

interface Message {
  title: string;
  text: string;
  link?: { label: string; href: string };
}

export function showMessage(visit: Visit, { title, text, link }: Message): FastifyReply {
  return show(
    visit,
    { title },
    <main class="narrow stack">
      <h1>{title}</h1>
      <p>{text}</p>
      <a class="link" href={link?.href ?? '/whats-on'}>
        {link?.label ?? visit.say(sitePhrases.whatsOn)}
      </a>
    </main>,
  );
}

const phrases = {
  missing: { en: 'Page not found', fr: 'Page introuvable' },
  failed: { en: 'That did not work', fr: 'Cela n’a pas fonctionné' },
};

export function showError(visit: Visit, error: FastifyError | Refusal): FastifyReply {
  const status = error instanceof Refusal ? error.problem.status : (error.statusCode ?? 500);
  if (status >= 500) visit.request.log.error({ err: error }, 'request failed');
  const refusal = error instanceof Refusal ? error : new Refusal(status >= 500 ? serverError : invalidInput);
  visit.reply.code(status);
  return showMessage(visit, {
    title: visit.say(status === 404 ? phrases.missing : phrases.failed),
    text: refusal.toReply(visit.language).message,
  });
}
