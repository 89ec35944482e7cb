import { type Language, type Phrase, translate } from '@coulisses/contract/core/language';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Reading } from '../../platform/db/database.ts';
import { languageOf } from '../../platform/http/mount.ts';
import { sendPage } from '../../platform/pages/page.tsx';
import type { Services } from '../../platform/services.ts';
import { changeSettings } from '../notifications/settings.ts';

const purpose = 'unsubscribe';
const url = '/unsubscribe/:id/:signature';

interface Link {
  id: string;
  signature: string;
}

/** It never expires and needs no sign-in, since all it can do is stop these mails. */
export function unsubscribeUrl({ config, keys }: Services, userId: string): string {
  return `${config.publicUrl}/unsubscribe/${userId}/${keys.hash(purpose, userId)}`;
}

export function serveUnsubscribe(server: FastifyInstance, { database, keys }: Services): void {
  // Mail clients post a form in either encoding, and the address says all that we need.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit: 4096 }, (_request, _body, done) => done(null));

  async function holderOf({ db }: Reading, { id, signature }: Link): Promise<{ language: Language } | undefined> {
    if (!keys.matches(purpose, id, signature)) return undefined;
    return db.selectFrom('accounts').select('language').where('id', '=', id).executeTakeFirst();
  }

  // Scanners open every link in a mail, so opening this one only asks.
  server.get<{ Params: Link }>(url, async (request, reply) => {
    const holder = await holderOf(database.read(), request.params);
    return holder ? show(reply, asking, holder.language) : show(reply.code(404), unknown, languageOf(request));
  });

  server.post<{ Params: Link }>(url, async (request, reply) => {
    const holder = await database.write(async (tx) => {
      const account = await holderOf(tx, request.params);
      if (account) await changeSettings(tx, request.params.id, { email: false });
      return account;
    });
    return holder ? show(reply, stopped, holder.language) : show(reply.code(404), unknown, languageOf(request));
  });
}

interface Message {
  heading: Phrase;
  text: Phrase;
  button?: Phrase;
}

const asking: Message = {
  heading: { en: 'Stop these reminders?', fr: 'Ne plus recevoir ces rappels ?' },
  text: {
    en: 'We will no longer write about unread messages or applications. Sign-in codes and tickets still arrive.',
    fr: 'Nous ne vous écrirons plus au sujet des messages et candidatures non lus. Les codes de connexion et les billets vous parviendront toujours.',
  },
  button: { en: 'Unsubscribe', fr: 'Me désabonner' },
};

const stopped: Message = {
  heading: { en: 'You are unsubscribed', fr: 'Désabonnement enregistré' },
  text: {
    en: 'You can switch these e-mails on again in the app’s settings.',
    fr: 'Vous pouvez réactiver ces e-mails dans les réglages de l’application.',
  },
};

const unknown: Message = {
  heading: { en: 'This link does not work', fr: 'Ce lien ne fonctionne pas' },
  text: {
    en: 'It may be incomplete, or its account deleted. You can also stop these e-mails in the app’s settings.',
    fr: 'Il est peut-être incomplet, ou son compte supprimé. Vous pouvez aussi arrêter ces e-mails dans les réglages de l’application.',
  },
};

function show(reply: FastifyReply, { heading, text, button }: Message, language: Language): FastifyReply {
  const title = translate(heading, language);
  return sendPage(
    reply,
    { language, title },
    <main class="narrow stack">
      <h1>{title}</h1>
      <p>{translate(text, language)}</p>
      {button && (
        <form method="post">
          <button type="submit" class="button">
            {translate(button, language)}
          </button>
        </form>
      )}
    </main>,
  );
}
