import type { FastifyError, FastifyReply } from 'fastify';
import { refusalFor } from '../../platform/http/errors.ts';
import type { Refusal } from '../../platform/refusal.ts';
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
  const refusal = refusalFor(error, visit.request);
  const { status } = refusal.problem;
  visit.reply.code(status);
  return showMessage(visit, {
    title: visit.say(status === 404 ? phrases.missing : phrases.failed),
    text: refusal.toReply(visit.language).message,
  });
}
