import { type Language, translate } from '@coulisses/contract/core/language';
import { letter } from '../../platform/mail/letter.tsx';
import type { Mail } from '../../platform/mail/mailer.ts';
import type { CodeWording } from '../sessions/code-mail.ts';

export const newAddressWording: CodeWording = {
  subject: { en: '{code} confirms your new address', fr: '{code} confirme votre nouvelle adresse' },
  heading: { en: 'Confirm your new address', fr: 'Confirmez votre nouvelle adresse' },
  use: {
    en: 'Type this code in Coulisses within ten minutes, and your account will use this address.',
    fr: 'Saisissez ce code dans Coulisses d’ici dix minutes, et votre compte utilisera cette adresse.',
  },
};

const phrases = {
  changed: { en: 'Your Coulisses address has changed', fr: 'Votre adresse Coulisses a changé' },
  now: {
    en: 'Your account now signs in with {email}, and its mail and tickets go there.',
    fr: 'Votre compte se connecte désormais avec {email}, qui reçoit aussi ses e-mails et ses billets.',
  },
  notYou: {
    en: 'Was it not you? On a device that is still signed in, open Settings, sign the other devices out and change the address back. Otherwise write to us from this address.',
    fr: 'Ce n’était pas vous ? Sur un appareil encore connecté, ouvrez les réglages, déconnectez les autres appareils et rétablissez votre adresse. Sinon, écrivez-nous depuis celle-ci.',
  },
  contact: { en: 'Contact us', fr: 'Nous contacter' },
};

/** For the old address. */
export function addressChangedMail(to: string, language: Language, email: string, url: string): Mail {
  const subject = translate(phrases.changed, language);
  return letter({
    to,
    language,
    subject,
    heading: subject,
    blocks: [
      { text: translate(phrases.now, language, { email }) },
      { text: translate(phrases.notYou, language) },
      { label: translate(phrases.contact, language), url },
    ],
  });
}
