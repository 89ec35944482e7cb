import type { ProblemReply } from '@coulisses/contract/core/problem';
import type { FastifyReply } from 'fastify';
import { Alert, emailLabel, TextField } from '../parts/form.tsx';
import { show } from '../parts/layout.tsx';
import { showMessage } from '../parts/message-page.tsx';
import type { Visit } from '../visit.ts';

const phrases = {
  title: { en: 'Find my tickets', fr: 'Retrouver mes billets' },
  how: {
    en: 'Give the address that you booked with, and we will send it a link to each of your bookings.',
    fr: 'Indiquez l’adresse utilisée pour réserver : nous y enverrons un lien vers chacune de vos réservations.',
  },
  send: { en: 'Send my tickets', fr: 'Recevoir mes billets' },
  sent: { en: 'Check your e-mail', fr: 'Consultez vos e-mails' },
  sentText: { en: 'We have written to {email}.', fr: 'Nous avons écrit à {email}.' },
};

export function showFindTickets(visit: Visit, problem?: ProblemReply): FastifyReply {
  const { say, form } = visit;
  const title = say(phrases.title);
  return show(
    visit,
    { title, path: '/tickets' },
    <main class="narrow stack">
      <h1>{title}</h1>
      <form class="stack" method="post" action="/tickets">
        <p>{say(phrases.how)}</p>
        <Alert message={problem?.message} />
        <TextField name="email" label={say(emailLabel)} value={form.email} problem={problem} />
        <button class="button" type="submit">
          {say(phrases.send)}
        </button>
      </form>
    </main>,
  );
}

export function showLinksSent(visit: Visit, email: string): FastifyReply {
  return showMessage(visit, { title: visit.say(phrases.sent), text: visit.say(phrases.sentText, { email }) });
}
