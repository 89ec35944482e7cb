import { type Language, languages } from '@coulisses/contract/core/language';
import { type LegalPageName, legalTitles } from '@coulisses/contract/legal';
import { setLanguage } from '@coulisses/contract/sessions';
import {
  mdiDevices,
  mdiEmailOutline,
  mdiFileDocumentOutline,
  mdiLifebuoy,
  mdiLogout,
  mdiShieldLockOutline,
  mdiTrashCanOutline,
  mdiTrayArrowDown,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { openLegalPage } from '@/features/legal/open-legal-page';
import { NotificationSettings } from '@/features/notifications/NotificationSettings';
import { SafetySettings } from '@/features/safety/SafetySettings';
import { signInPhrases } from '@/features/sessions/wording';
import { chooseLanguage, languageNames, useLanguage, useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { Choices } from '@/ui/Choices';
import { ActionRow } from '@/ui/ListRow';
import { Column } from '@/ui/layout';
import { Body, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { useSignOut } from './use-sign-out';
import { accountPhrases } from './wording';

const phrases = {
  ...accountPhrases,
  about: { en: 'About', fr: 'À propos' },
  language: { en: 'Language', fr: 'Langue' },
  account: { en: 'Account', fr: 'Compte' },
};

export function SettingsScreen(): ReactNode {
  const t = useTranslate();
  const { email } = useMe();
  const signOut = useSignOut();
  return (
    <Screen title={t(words.settings)}>
      <Body>
        <NotificationSettings />
        <LanguageSection />
        <SafetySettings />
        <Section title={t(phrases.account)}>
          <Column>
            <ActionRow icon={mdiEmailOutline} label={t(words.email)} detail={email} href="/settings/email" />
            <ActionRow icon={mdiDevices} label={t(phrases.devices)} href="/settings/devices" />
            <ActionRow icon={mdiTrayArrowDown} label={t(phrases.data)} href="/settings/data" />
            <ActionRow icon={mdiLogout} label={t(signInPhrases.signOut)} onPress={signOut} />
            <ActionRow destroys icon={mdiTrashCanOutline} label={t(phrases.deleteAccount)} href="/settings/delete" />
          </Column>
        </Section>
        <AboutSection />
      </Body>
    </Screen>
  );
}

function LanguageSection(): ReactNode {
  const t = useTranslate();
  const tellServer = useAction(setLanguage);
  async function pick(language: Language): Promise<void> {
    await chooseLanguage(language);
    await tellServer.run({ body: { language } });
  }
  const options = languages.map((value) => ({ value, label: languageNames[value] }));
  return (
    <Section title={t(phrases.language)}>
      <Choices label={t(phrases.language)} options={options} chosen={useLanguage()} onPick={pick} />
    </Section>
  );
}

const legalIcons: [LegalPageName, string][] = [
  ['contact', mdiLifebuoy],
  ['privacy', mdiShieldLockOutline],
  ['terms', mdiFileDocumentOutline],
];

function AboutSection(): ReactNode {
  const t = useTranslate();
  return (
    <Section title={t(phrases.about)}>
      <Column>
        {legalIcons.map(([name, icon]) => (
          <ActionRow key={name} icon={icon} label={t(legalTitles[name])} onPress={() => openLegalPage(name)} />
        ))}
      </Column>
    </Section>
  );
}
