import { type Language, translate } from '@coulisses/contract/core/language';
import { letter } from '../../platform/mail/letter.tsx';
import type { Mail } from '../../platform/mail/mailer.ts';
import type { Services } from '../../platform/services.ts';
import type { UnreadNews } from './unread-news.ts';
import { unsubscribeUrl } from './unsubscribe.tsx';

const mostListed = 8;

const phrases = {
  subject: { en: 'Unread on Coulisses', fr: 'Du nouveau pour vous sur Coulisses' },
  heading: { en: 'While you were away', fr: 'Pendant votre absence' },
  more: { en: 'There is more in the app.', fr: 'La suite vous attend dans l’application.' },
  open: { en: 'Open Coulisses', fr: 'Ouvrir Coulisses' },
  why: {
    en: 'We write because no phone of yours takes our notifications, and once a day at most.',
    fr: 'Nous vous écrivons, une fois par jour au plus, parce qu’aucun de vos téléphones ne reçoit nos notifications.',
  },
  stop: { en: 'Stop these e-mails', fr: 'Ne plus recevoir ces e-mails' },
};

export function reminderMail(
  services: Services,
  { id, email, language }: { id: string; email: string; language: Language },
  news: UnreadNews[],
): Mail {
  const [first] = news;
  const onlyOne = news.length === 1 ? first : undefined;
  const stopUrl = unsubscribeUrl(services, id);
  const mail = letter({
    to: email,
    language,
    subject: onlyOne?.text ?? translate(phrases.subject, language),
    heading: translate(phrases.heading, language),
    blocks: [
      ...news.slice(0, mostListed).map(({ text }) => ({ text })),
      ...(news.length > mostListed ? [{ text: translate(phrases.more, language) }] : []),
      { label: translate(phrases.open, language), url: `${services.config.publicUrl}${first?.path ?? '/'}` },
      { note: translate(phrases.why, language) },
      { note: translate(phrases.stop, language), url: stopUrl },
    ],
  });
  // RFC 8058: the mail client's own button posts to this address.
  const headers = { 'List-Unsubscribe': `<${stopUrl}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' };
  return { ...mail, headers };
}
