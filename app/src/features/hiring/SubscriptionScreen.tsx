import {
  getCalendarSubscription,
  revokeCalendarSubscription,
  startCalendarSubscription,
} from '@coulisses/contract/hiring';
import { mdiContentCopy } from '@mdi/js';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { copyText } from '@/platform/native/clipboard';
import { Button } from '@/ui/Button';
import { useControlStyles } from '@/ui/form/Field';
import { Column } from '@/ui/layout';
import { Body, Loaded, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { hiringPhrases } from './wording';

const phrases = {
  about: {
    en: 'Your accepted options and your bookings show in your usual calendar, which keeps them up to date.',
    fr: 'Vos options acceptées et vos engagements s’affichent dans votre calendrier habituel, qui les tient à jour.',
  },
  privacy: {
    en: 'Anyone who has the address can read the dates, roles and names. Pay and messages are never in it.',
    fr: 'Toute personne qui a l’adresse peut lire les dates, les postes et les noms. Ni la rémunération ni les messages n’y figurent.',
  },
  create: { en: 'Create my private address', fr: 'Créer mon adresse privée' },
  add: { en: 'Add to my calendar', fr: 'Ajouter à mon calendrier' },
  noApp: {
    en: 'No calendar app took it. Copy the address, and add it there as a calendar “from URL”.',
    fr: 'Aucune application ne l’a ouverte. Copiez l’adresse, puis ajoutez-la comme calendrier « à partir d’une URL ».',
  },
  copy: { en: 'Copy the address', fr: 'Copier l’adresse' },
  copied: { en: 'Address copied', fr: 'Adresse copiée' },
  revoke: { en: 'Revoke the address', fr: 'Révoquer l’adresse' },
  revoked: {
    en: 'Calendars that use it will no longer be updated. You can then create a new one.',
    fr: 'Les calendriers qui l’utilisent ne seront plus mis à jour. Vous pourrez en créer une autre.',
  },
};

export function SubscriptionScreen(): ReactNode {
  const t = useTranslate();
  const start = useAction(startCalendarSubscription);
  return (
    <Screen title={t(hiringPhrases.subscription)}>
      <Loaded query={useRead(getCalendarSubscription)}>
        {({ url }) => (
          <Body>
            <Column gap={8}>
              <Text>{t(phrases.about)}</Text>
              <Text tone="muted">{t(phrases.privacy)}</Text>
            </Column>
            {url ? (
              <Address url={url} />
            ) : (
              <Button kind="filled" label={t(phrases.create)} busy={start.busy} onPress={() => start.run({})} />
            )}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}

function Address({ url }: { url: string }): ReactNode {
  const t = useTranslate();
  const revoke = useAction(revokeCalendarSubscription);
  const label = t(phrases.revoke);
  const add = (): unknown => Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() => toast(t(phrases.noApp)));
  return (
    <Column gap={8}>
      <Text selectable kind="small" style={useControlStyles().box}>
        {url}
      </Text>
      <Button kind="filled" label={t(phrases.add)} onPress={add} />
      <Button
        icon={mdiContentCopy}
        label={t(phrases.copy)}
        onPress={() => copyText(url).then(() => toast(t(phrases.copied)))}
      />
      <Button
        kind="text"
        label={label}
        onPress={() => revoke.run({}, { title: label, text: t(phrases.revoked), action: label })}
      />
    </Column>
  );
}
