import { createArchiveLink } from '@coulisses/contract/account';
import { mdiCodeJson, mdiFileAccountOutline, mdiImageMultipleOutline, mdiTrayArrowDown } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { openDownload } from '@/platform/native/browser';
import { serverOrigin } from '@/platform/native/server-origin';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Body, Screen } from '@/ui/Screen';
import { Fact } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';
import { accountPhrases } from './wording';

const phrases = {
  intro: {
    en: 'One zip archive holds everything that you have stored here. Your account stays as it is.',
    fr: 'Une archive zip réunit tout ce que vous avez déposé ici. Votre compte reste tel quel.',
  },
  download: { en: 'Download my archive', fr: 'Télécharger mon archive' },
  care: {
    en: 'It includes your private conversations, so keep it somewhere safe.',
    fr: 'Elle contient vos conversations privées : gardez-la en lieu sûr.',
  },
};

const contents = [
  {
    icon: mdiCodeJson,
    text: { en: 'Your activity', fr: 'Votre activité' },
    detail: {
      en: 'Profile, projects, posts, messages, applications, bookings and settings, as JSON.',
      fr: 'Profil, projets, publications, messages, candidatures, réservations et réglages, en JSON.',
    },
  },
  {
    icon: mdiImageMultipleOutline,
    text: { en: 'Your files', fr: 'Vos fichiers' },
    detail: { en: 'Every photo and document.', fr: 'Toutes vos photos et tous vos documents.' },
  },
  {
    icon: mdiFileAccountOutline,
    text: { en: 'A profile that travels', fr: 'Un profil à emporter' },
    detail: {
      en: 'As JSON Resume, which other services can import.',
      fr: 'Au format JSON Resume, que d’autres services savent importer.',
    },
  },
];

export function DataScreen(): ReactNode {
  const t = useTranslate();
  // The browser takes the file, which may be too large for the app's memory.
  const download = useAction(createArchiveLink, ({ path }) => openDownload(serverOrigin + path));
  return (
    <Screen title={t(accountPhrases.data)}>
      <Body>
        <Text>{t(phrases.intro)}</Text>
        <Column gap={16}>
          {contents.map(({ icon, text, detail }) => (
            <Fact key={icon} icon={icon} text={t(text)} detail={t(detail)} />
          ))}
        </Column>
        <Column gap={8}>
          <Button
            kind="filled"
            icon={mdiTrayArrowDown}
            label={t(phrases.download)}
            busy={download.busy}
            onPress={() => download.run({})}
          />
          <Text kind="small" tone="muted">
            {t(phrases.care)}
          </Text>
        </Column>
      </Body>
    </Screen>
  );
}
