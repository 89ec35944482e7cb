import { type Language, languages } from '@coulisses/contract/core/language';
import { terms } from '@coulisses/contract/legal/terms';
import { setLanguage } from '@coulisses/contract/sessions';
import { mdiFileDocumentOutline, mdiLogout, mdiTrashCanOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { NotificationSettings } from '@/features/notifications/NotificationSettings';
import { signInPhrases } from '@/features/sessions/phrases';
import { chooseLanguage, languageNames, useLanguage, useTranslate } from '@/platform/language';
import { useMe } from '@/platform/session/use-me';
import { Choices } from '@/ui/Choices';
import { ActionRow } from '@/ui/ListRow';
import { Column } from '@/ui/layout';
import { Body, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/use-action';
import { words } from '@/ui/words';
import { deleteAccountLabel } from './DeleteAccountScreen';
import { useSignOut } from './use-sign-out';

const phrases = {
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
        <Section title={t(phrases.account)}>
          <Text tone="muted">{email}</Text>
          <Column>
            <ActionRow icon={mdiFileDocumentOutline} label={t(terms.title)} href="/terms" />
            <ActionRow icon={mdiLogout} label={t(signInPhrases.signOut)} onPress={signOut} />
            <ActionRow destroys icon={mdiTrashCanOutline} label={t(deleteAccountLabel)} href="/settings/delete" />
          </Column>
        </Section>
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
