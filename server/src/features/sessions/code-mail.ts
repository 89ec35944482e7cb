import { type Language, type Phrase, translate } from '@coulisses/contract/core/language';
import { letter } from '../../platform/mail/letter.tsx';
import type { Mail } from '../../platform/mail/mailer.ts';

/** What a code is for. The subject takes `{code}`. */
export type CodeWording = Record<'subject' | 'heading' | 'use', Phrase>;

const phrases = {
  link: { en: 'Or sign in with this link', fr: 'Ou connectez-vous avec ce lien' },
  ignore: {
    en: 'If you did not ask for it, ignore this e-mail, and give the code to no one.',
    fr: 'Si vous n’avez rien demandé, ignorez cet e-mail et ne communiquez ce code à personne.',
  },
};

export function codeMail(
  wording: CodeWording,
  { to, language, code, signInUrl }: { to: string; language: Language; code: string; signInUrl?: string },
): Mail {
  return letter({
    to,
    language,
    subject: translate(wording.subject, language, { code }),
    heading: translate(wording.heading, language),
    blocks: [
      { figure: code },
      { text: translate(wording.use, language) },
      ...(signInUrl ? [{ label: translate(phrases.link, language), url: signInUrl }] : []),
      { note: translate(phrases.ignore, language) },
    ],
  });
}
