import type { Phrase } from '@coulisses/contract/core/language';
import { getSeller, type SellerStatus, startSellerOnboarding } from '@coulisses/contract/orders';
import { mdiCreditCardOutline, mdiOpenInNew } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { openPage } from '@/platform/native/browser';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Fact } from '@/ui/Section';
import { useAction } from '@/ui/use-action';

const phrases = {
  title: { en: 'Card payments', fr: 'Paiement par carte' },
  start: { en: 'Set up card payments', fr: 'Activer le paiement par carte' },
  open: { en: 'Continue on Stripe', fr: 'Continuer sur Stripe' },
};

const standings: Record<SellerStatus, Phrase> = {
  test: {
    en: 'This server takes test payments: no money moves.',
    fr: 'Ce serveur simule les paiements : aucun argent ne circule.',
  },
  unavailable: {
    en: 'Not offered on this server. Free and pay-at-the-door tickets work without them.',
    fr: 'Indisponible sur ce serveur. Les places gratuites ou payables sur place restent possibles.',
  },
  none: {
    en: 'Buyers pay your organisation directly, through Stripe. Free and pay-at-the-door tickets need no set-up.',
    fr: 'Le public paie directement votre structure, par Stripe. Les places gratuites ou payables sur place n’en ont pas besoin.',
  },
  incomplete: {
    en: 'Stripe needs more details, or is still checking them.',
    fr: 'Stripe attend d’autres informations, ou les vérifie encore.',
  },
  ready: {
    en: 'On. Buyers pay into your Stripe account.',
    fr: 'Activé. Les ventes sont versées sur votre compte Stripe.',
  },
};

export function CardPayments({ orgId }: { orgId: string }): ReactNode {
  const t = useTranslate();
  const params = { id: orgId };
  const seller = useRead(getSeller, { params });
  // Opened by a second tap: a browser blocks a window that follows a request.
  const [link, setLink] = useState<string>();
  const start = useAction(startSellerOnboarding, ({ url }) => setLink(url));
  if (!seller.data) return null;
  const { status } = seller.data;

  async function open(url: string): Promise<void> {
    setLink(undefined);
    await openPage(url);
    await seller.refetch();
  }

  return (
    <Column gap={12}>
      <Fact icon={mdiCreditCardOutline} text={t(phrases.title)} detail={t(standings[status])} />
      {(status === 'none' || status === 'incomplete') &&
        (link ? (
          <Button icon={mdiOpenInNew} label={t(phrases.open)} onPress={() => open(link)} />
        ) : (
          <Button label={t(phrases.start)} busy={start.busy} onPress={() => start.run({ params })} />
        ))}
    </Column>
  );
}
