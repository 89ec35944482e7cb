import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { chooseLanguage, languageNames, useLanguage, useTranslate } from '@/platform/language';
import { Button } from '@/ui/Button';
import { useBottomInset } from '@/ui/bottom-inset';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { margin } from '@/ui/theme';
import { Stage } from './Stage';

const phrases = {
  promise: {
    en: 'The network of the arts and their technical trades.',
    fr: 'Le réseau des arts et de leurs métiers techniques.',
  },
  detail: {
    en: 'Show your work, be found for what you can do, and join the next set, stage or studio.',
    fr: 'Montrez votre travail, faites-vous repérer pour votre savoir-faire, rejoignez le prochain plateau ou atelier.',
  },
  start: { en: 'Continue with e-mail', fr: 'Continuer avec un e-mail' },
};

export function WelcomeScreen(): ReactNode {
  const t = useTranslate();
  const bottom = useBottomInset();
  const other = useLanguage() === 'fr' ? 'en' : 'fr';
  return (
    <Screen title="Coulisses" header="none">
      <ScrollView contentContainerStyle={{ flexGrow: 1, padding: margin, paddingBottom: bottom + margin, gap: 20 }}>
        <View style={{ flex: 1, minHeight: 200, borderRadius: 16, overflow: 'hidden' }}>
          <Stage />
        </View>
        <Column gap={8}>
          <Row spread wrap>
            <Text kind="title" level={1} style={{ fontSize: 40, lineHeight: 48 }}>
              Coulisses
            </Text>
            <Button kind="text" label={languageNames[other]} onPress={() => chooseLanguage(other)} />
          </Row>
          <Text kind="name">{t(phrases.promise)}</Text>
          <Text tone="muted">{t(phrases.detail)}</Text>
        </Column>
        <Button kind="filled" label={t(phrases.start)} href="/sign-in" />
      </ScrollView>
    </Screen>
  );
}
