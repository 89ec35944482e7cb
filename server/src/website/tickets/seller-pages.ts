import { onboardingPaths } from '../../features/events/sellers.ts';
import { showMessage } from '../parts/message-page.tsx';
import { get, type Page } from '../visit.ts';

const phrases = {
  title: { en: 'Card payments', fr: 'Paiement par carte' },
  done: {
    en: 'You can go back to Coulisses, which shows whether Stripe needs anything more from you.',
    fr: 'Vous pouvez revenir dans Coulisses, qui vous indiquera si Stripe attend encore quelque chose.',
  },
  expired: {
    en: 'This link has expired. Go back to Coulisses to get a new one: Stripe has kept what you entered.',
    fr: 'Ce lien a expiré. Revenez dans Coulisses pour en obtenir un autre : Stripe a conservé vos informations.',
  },
  open: { en: 'Open Coulisses', fr: 'Ouvrir Coulisses' },
};

/** An organiser comes back from Stripe in a browser that may not be signed in. */
export const sellerPages: Page[] = (['done', 'expired'] as const).map((outcome) =>
  get(onboardingPaths[outcome], async (visit) => {
    const { say } = visit;
    return showMessage(visit, {
      title: say(phrases.title),
      text: say(phrases[outcome]),
      link: { label: say(phrases.open), href: '/' },
    });
  }),
);
